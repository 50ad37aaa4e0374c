package ratelimit

import "net/netip"

const ipv6SubscriberBits = 64

// GetClientKey returns the key that limits count address under. One IPv6 subscriber holds a whole /64.
func GetClientKey(address string) string {
	parsed, err := netip.ParseAddr(address)
	if err != nil || parsed.Unmap().Is4() {
		return address
	}
	return netip.PrefixFrom(parsed, ipv6SubscriberBits).Masked().String()
}
