package main

import (
	"encoding/json"
	"net/http"
	"net/netip"

	"sefer/dev/fakes"
)

// addDevRoutes adds GET /dev/emails?to=, for loopback clients only, in front of router.
func addDevRoutes(router http.Handler, mailbox *fakes.Mailbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", router)
	mux.HandleFunc("GET /dev/emails", func(writer http.ResponseWriter, request *http.Request) {
		client, err := netip.ParseAddrPort(request.RemoteAddr)
		if err != nil || !client.Addr().IsLoopback() {
			http.NotFound(writer, request)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(mailbox.ListEmails(request.URL.Query().Get("to")))
	})
	return mux
}
