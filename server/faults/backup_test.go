//go:build faults

package faults

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
)

// restoredName names both the database and the bucket that the backup is restored to.
const restoredName = "restored"

// restoreBackup runs the commands of "Backup and restore" in docs/operations.md, and then deletes the
// original files. It returns the URL of an instance on the restored data.
func (d *deployment) restoreBackup() string {
	d.runPostgresTool("pg_dump", "--format=custom", "--file=staffnook.dump", d.buildDatabaseURL("postgres"))
	d.runRclone("copy", "store:"+bucketName, "store:backups/2027-01-31")

	d.runPostgresTool("createdb", "--maintenance-db="+d.buildDatabaseURL("postgres"), restoredName)
	d.runPostgresTool("pg_restore", "--no-owner", "--exit-on-error", "--dbname="+d.buildDatabaseURL(restoredName), "staffnook.dump")
	d.runRclone("copy", "store:backups/2027-01-31", "store:"+restoredName)

	d.runRclone("delete", "store:"+bucketName)
	_, url := d.startInstance(restoredName, restoredName)
	return url
}

// runRclone runs rclone with the deployment's S3 store as the remote "store".
func (d *deployment) runRclone(arguments ...string) {
	rclone := process{t: d.t, environment: []string{
		"RCLONE_CONFIG_STORE_TYPE=s3",
		"RCLONE_CONFIG_STORE_PROVIDER=SeaweedFS",
		"RCLONE_CONFIG_STORE_ENDPOINT=" + d.store.Endpoint,
		"RCLONE_CONFIG_STORE_ACCESS_KEY_ID=" + d.store.AccessKeyID,
		"RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY=" + d.store.SecretAccessKey,
		// The store uses plain HTTP, and Debian's rclone fails to start with this variable set.
		"AWS_CA_BUNDLE=",
	}}
	rclone.runCommand(append([]string{"rclone"}, arguments...)...)
}

func assertBackupRestores(t *testing.T, d *deployment, c *company, entries ledger) {
	t.Helper()
	url := d.restoreBackup()
	pool, err := pgxpool.New(t.Context(), d.buildDatabaseURL(restoredName))
	require.NoError(t, err)
	defer pool.Close()

	assertWritesStoredOnce(t, pool, entries)

	credentials := object{"email": founderEmail, "password": c.password}
	tokens := decodeBody[api.Tokens](requireSuccess(t, client{url: url}.send(http.MethodPost, "/auth/login", credentials)))
	assertReceiptsOpen(t, pool, client{url: url, accessToken: tokens.AccessToken})
}

func assertReceiptsOpen(t *testing.T, pool *pgxpool.Pool, admin client) {
	t.Helper()
	var claimIDs []string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT array_agg(id::text) FROM expense_claims WHERE receipt_id IS NOT NULL`).Scan(&claimIDs))
	require.NotEmpty(t, claimIDs)
	for _, claimID := range claimIDs {
		link := decodeBody[api.FileLink](requireSuccess(t, admin.send(http.MethodGet, "/expenses/"+claimID+"/receipt-link", nil)))
		receipt := requireSuccess(t, client{url: link.URL}.send(http.MethodGet, "", nil))
		assert.Equal(t, "image/jpeg", receipt.contentType, "receipt of claim %s", claimID)
	}
	t.Logf("opened %d restored receipts", len(claimIDs))
}
