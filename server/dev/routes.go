package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"selasar.id/server/dev/fake"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/app"
)

// newRouter serves the /dev routes, and passes every other request to the production handler.
// It allows cross-origin requests for the browser preview.
func newRouter(application *app.App, services *fake.Services) http.Handler {
	router := gin.New()
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	router.Use(cors.New(corsConfig))
	router.NoRoute(gin.WrapH(application.Handler))

	router.PUT("/dev/ai", func(c *gin.Context) {
		writeResult(c, gin.H{}, services.AI.SetMode(fake.AIMode(c.Query("mode"))))
	})
	addBackdateRoute(router, application.Pool)
	addNationalRoutes(router, services.National)
	addBPJSRoutes(router, services.BPJS)
	router.GET("/dev/mailbox", func(c *gin.Context) {
		c.JSON(http.StatusOK, services.Mailbox.ListEmails(c.Query("to")))
	})
	router.POST("/dev/sessions", func(c *gin.Context) {
		session, err := application.Auth.StartSession(c.Request.Context(), c.Query("email"))
		writeResult(c, session, err)
	})
	router.POST("/dev/facilities", func(c *gin.Context) {
		created, err := fixture.CreateFacility(c.Request.Context(), application, "RS Uji Coba", uuid.NewString()[:8]+".example")
		writeResult(c, created, err)
	})
	return router
}

func writeResult(c *gin.Context, result any, err error) {
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.JSON(http.StatusOK, result)
}
