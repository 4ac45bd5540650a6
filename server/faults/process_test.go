//go:build faults

package faults

import (
	"context"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	startTimeout = 90 * time.Second
	pollInterval = 100 * time.Millisecond
)

// A process is a server that the run can stop, freeze and start again.
type process struct {
	t *testing.T
	// directory is the working directory, and holds output.log.
	directory   string
	arguments   []string
	environment []string
	// user is nil to run as the current user.
	user    *syscall.Credential
	isReady func() bool

	command *exec.Cmd
}

func (p *process) start() {
	p.t.Helper()
	output, err := os.OpenFile(filepath.Join(p.directory, "output.log"), os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	defer output.Close()

	p.command = p.buildCommand(p.arguments...)
	p.command.Stdout, p.command.Stderr = output, output
	require.NoError(p.t, p.command.Start())
	p.t.Cleanup(func() { p.stop(syscall.SIGKILL) })
	waitUntil(p.t, p.arguments[0]+" is ready", startTimeout, p.isReady)
}

func (p *process) stop(signal syscall.Signal) {
	if p.command != nil {
		p.sendSignal(signal)
		_ = p.command.Wait() // Reports the signal.
		p.command = nil
	}
}

func (p *process) freeze() { p.sendSignal(syscall.SIGSTOP) }
func (p *process) resume() { p.sendSignal(syscall.SIGCONT) }

func (p *process) sendSignal(signal syscall.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// runCommand runs another program to completion, with the process's directory, environment and user.
func (p *process) runCommand(arguments ...string) {
	p.t.Helper()
	output, err := p.buildCommand(arguments...).CombinedOutput()
	require.NoError(p.t, err, "%s: %s", arguments[0], output)
}

func (p *process) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(context.Background(), arguments[0], arguments[1:]...)
	command.Dir = p.directory
	command.Env = append(os.Environ(), p.environment...)
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.user}
	return command
}

func waitUntil(t *testing.T, description string, timeout time.Duration, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(timeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", timeout, description)
	}
}

// findFreePort returns a port below the ephemeral range, which no client socket takes during an outage.
func findFreePort(t *testing.T) string {
	t.Helper()
	for lastPort < maxPort {
		lastPort++
		port := strconv.Itoa(lastPort)
		if listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:"+port); err == nil {
			require.NoError(t, listener.Close())
			return port
		}
	}
	require.FailNow(t, "no free port", "up to %d", maxPort)
	return ""
}

const maxPort = 19_999

var lastPort = 19_000

func canConnect(port string) bool {
	connection, err := new(net.Dialer).DialContext(context.Background(), "tcp", "127.0.0.1:"+port)
	return err == nil && connection.Close() == nil
}
