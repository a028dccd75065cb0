package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"selasar.id/server/dev/fake"
)

// addBPJSRoutes adds the routes that control the BPJS stand-in. A POST without the fault parameter ends the fault.
func addBPJSRoutes(router *gin.Engine, insurer *fake.BPJS) {
	router.GET("/dev/bpjs/consumers/:id", func(c *gin.Context) {
		c.JSON(http.StatusOK, fake.GetBPJSCredentials(c.Param("id")))
	})
	router.POST("/dev/bpjs/consumers/:id", func(c *gin.Context) {
		insurer.SetFault(c.Param("id"), fake.BPJSFault(c.Query("fault")))
		c.Status(http.StatusNoContent)
	})
	router.POST("/dev/bpjs/participants", createRecordHandler(insurer.AddParticipant))
	router.POST("/dev/bpjs/seps", createRecordHandler(insurer.AddSEP))
}

func createRecordHandler[Record any](addRecord func(Record)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var record Record
		if c.BindJSON(&record) == nil {
			addRecord(record)
			c.Status(http.StatusNoContent)
		}
	}
}
