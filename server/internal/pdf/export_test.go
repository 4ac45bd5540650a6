package pdf

import "time"

const MaxInstanceCount = maxInstanceCount

func (e *Engine) SetTimeout(timeout time.Duration) {
	e.timeout = timeout
}
