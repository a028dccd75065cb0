// Command soak runs mixed users against two production server processes, kills one, restarts PostgreSQL, and then
// compares the database with the writes that were acknowledged. docs/operations.md has the method and the results.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"os"
	"os/exec"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"selasar.id/server/dev/fake"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/dev/process"
	"selasar.id/server/internal/app"
)

const serverCount = 2

type options struct {
	databaseName   string
	userCount      int
	duration       time.Duration
	thinkTime      time.Duration
	restartCommand string
}

func main() {
	var parsed options
	flag.StringVar(&parsed.databaseName, "database", "selasar_soak", "drop and create this database on the server of DATABASE_URL")
	flag.IntVar(&parsed.userCount, "users", 200, "number of concurrent users")
	flag.DurationVar(&parsed.duration, "duration", 5*time.Minute, "duration of the load")
	flag.DurationVar(&parsed.thinkTime, "think", time.Second, "mean pause between a user's tasks")
	flag.StringVar(&parsed.restartCommand, "restart-database", "", "shell command that restarts PostgreSQL; empty omits that fault")
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runSoak(ctx, parsed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "soak:", err)
		os.Exit(1)
	}
}

// cluster is the server processes, each on a port of its own.
type cluster struct {
	binaryPath string
	logFile    *os.File
	configs    []app.Config
	servers    []*process.Server
}

func runSoak(ctx context.Context, parsed options) error {
	if parsed.userCount < len(stages) || parsed.thinkTime <= 0 {
		return fmt.Errorf("expected -users >= %d and -think > 0", len(stages))
	}
	databaseURL, err := fixture.GetDatabaseURL()
	if err != nil {
		return err
	}
	databaseURL.Path = "/" + parsed.databaseName
	pool, err := fixture.OpenDatabase(ctx, *databaseURL, true)
	if err != nil {
		return err
	}
	defer pool.Close()
	services, err := fake.StartServices(func(fake.Email) {})
	if err != nil {
		return err
	}
	defer services.Close()
	outputDirectory, err := os.MkdirTemp("", "selasar-soak-")
	if err != nil {
		return err
	}
	config := services.BuildConfig()
	config.DatabaseURL, config.AttachmentDirectory = databaseURL.String(), filepath.Join(outputDirectory, "attachments")
	application, err := app.New(config, pool, time.Now)
	if err != nil {
		return err
	}

	running := &cluster{}
	defer running.stop()
	if err := running.start(ctx, config, outputDirectory); err != nil {
		return err
	}
	simulated, err := newHospital(ctx, application, newClient(running.servers), parsed)
	if err != nil {
		return err
	}

	var group errgroup.Group
	group.Go(func() error { return simulated.runUsers(ctx) })
	group.Go(func() error { return running.injectFaults(ctx, parsed) })
	err = group.Wait()
	if err = errors.Join(err, simulated.client.reportRequests(), simulated.ledger.reconcile(ctx, pool), running.checkHealth()); err != nil {
		return fmt.Errorf("failed (the servers' log is %s):\n%w", running.logFile.Name(), err)
	}
	fmt.Println("\nPassed.")
	return os.RemoveAll(outputDirectory)
}

func (c *cluster) start(ctx context.Context, config app.Config, outputDirectory string) (err error) {
	if c.binaryPath, err = process.BuildBinary(ctx, outputDirectory); err != nil {
		return err
	}
	if c.logFile, err = os.Create(filepath.Join(outputDirectory, "servers.log")); err != nil {
		return err
	}
	for range serverCount {
		if config.Port, err = process.FindFreePort(); err != nil {
			return err
		}
		server, err := process.StartServer(ctx, c.binaryPath, config, c.logFile)
		if err != nil {
			return err
		}
		c.configs, c.servers = append(c.configs, config), append(c.servers, server)
	}
	return nil
}

// injectFaults kills the first server at 30% of the run, starts it again at 40%, and restarts PostgreSQL at 60%.
func (c *cluster) injectFaults(ctx context.Context, parsed options) error {
	sleep(ctx, parsed.duration*3/10)
	log.Print("killing server 1")
	c.servers[0].Kill()

	sleep(ctx, parsed.duration/10)
	log.Print("starting server 1")
	server, err := process.StartServer(ctx, c.binaryPath, c.configs[0], c.logFile)
	if err != nil {
		return err
	}
	c.servers[0] = server

	if parsed.restartCommand == "" {
		log.Print("PostgreSQL is not restarted, because -restart-database is empty")
		return nil
	}
	sleep(ctx, parsed.duration/5)
	log.Print("restarting PostgreSQL")
	startedAt := time.Now()
	if output, err := exec.CommandContext(ctx, "sh", "-c", parsed.restartCommand).CombinedOutput(); err != nil {
		return fmt.Errorf("run -restart-database: %w: %s", err, output)
	}
	log.Printf("-restart-database returned after %.1f s", time.Since(startedAt).Seconds())
	return nil
}

func (c *cluster) checkHealth() error {
	for index, server := range c.servers {
		if !server.IsHealthy() {
			return fmt.Errorf("server %d is not healthy after the run", index+1)
		}
	}
	return nil
}

func (c *cluster) stop() {
	for _, server := range c.servers {
		server.Stop()
	}
}

func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
