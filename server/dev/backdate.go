package main

import (
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
)

const backdateVisitSQL = `
WITH shifted_visit AS (
  UPDATE visits
  SET opened_at = opened_at - $2::interval, care_started_at = care_started_at - $2::interval,
    finished_at = finished_at - $2::interval, closed_at = closed_at - $2::interval
  WHERE id = $1
)
UPDATE orders
SET ordered_at = ordered_at - $2::interval, started_at = started_at - $2::interval,
  completed_at = completed_at - $2::interval, reviewed_at = reviewed_at - $2::interval
WHERE visit_id = $1`

// addBackdateRoute lets a journey move a visit and its orders into the past: POST /dev/visits/ID/backdate?days=30.
func addBackdateRoute(router *gin.Engine, pool *pgxpool.Pool) {
	router.POST("/dev/visits/:id/backdate", func(c *gin.Context) {
		_, err := pool.Exec(c.Request.Context(), backdateVisitSQL, c.Param("id"), c.Query("days")+" days")
		writeResult(c, gin.H{}, err)
	})
}
