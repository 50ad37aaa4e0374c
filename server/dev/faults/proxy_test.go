//go:build faults

package faults

import (
	"context"
	"io"
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards TCP to an in-process stand-in, which so keeps its state and its address through an outage.
type proxy struct {
	t                *testing.T
	address, port    string
	targetAddress    string
	listener         net.Listener
	closeConnections context.CancelFunc
}

func startProxy(t *testing.T, targetAddress string) *proxy {
	p := &proxy{t: t, targetAddress: targetAddress}
	p.address, p.port = findFreeAddress()
	p.start()
	t.Cleanup(p.crash)
	return p
}

func (p *proxy) start() {
	listener, err := net.Listen("tcp", p.address)
	require.NoError(p.t, err)
	ctx, cancel := context.WithCancel(p.t.Context())
	p.listener, p.closeConnections = listener, cancel
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(ctx, client)
		}
	}()
}

// crash refuses new connections and closes the open ones.
func (p *proxy) crash() {
	_ = p.listener.Close()
	p.closeConnections()
}

func (p *proxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyUntilClosed(client, target)
	go copyUntilClosed(target, client)
	<-ctx.Done()
}
