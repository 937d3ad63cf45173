package httpapi

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/config"
)

// getClientIP returns the nearest address that is not a trusted proxy. Fiber's Ctx.IP returns the
// first element of X-Forwarded-For, which the client controls when a proxy appends to the header.
func (s *Server) getClientIP(c *fiber.Ctx) netip.Addr {
	peer, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	client := peer.Unmap()
	forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, element := range slices.Backward(strings.Split(string(forwardedFor), ",")) {
		forwarded, err := netip.ParseAddr(strings.TrimSpace(element))
		if err != nil || !s.isTrustedProxy(client) {
			break
		}
		client = forwarded.Unmap()
	}
	return client
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.settings.TrustedProxies, func(network config.Network) bool {
		return network.Prefix.Contains(address)
	})
}
