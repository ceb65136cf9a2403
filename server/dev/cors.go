package main

import (
	"regexp"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

var previewOriginPattern = regexp.MustCompile(`^http://(localhost|127\.0\.0\.1)(:\d+)?$`)

// newPreviewCORS admits the browser preview on any loopback port.
func newPreviewCORS() gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowOriginFunc = previewOriginPattern.MatchString
	settings.AddAllowHeaders("Authorization", "If-None-Match")
	settings.AddExposeHeaders("ETag", "Retry-After", "X-RateLimit-Remaining")
	return cors.New(settings)
}
