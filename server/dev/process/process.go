// Package process builds the production binary and runs it as a child process on loopback.
package process

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"reflect"
	"strconv"
	"strings"
	"syscall"
	"time"

	"selasar.id/server/internal/app"
)

const (
	startTimeout       = time.Minute
	healthPollInterval = 50 * time.Millisecond
)

// Server is a running "selasar serve".
type Server struct {
	URL string

	command *exec.Cmd
	exited  chan struct{}
}

// BuildBinary compiles cmd/selasar into outputDirectory and returns the binary's path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "selasar")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "selasar.id/server/cmd/selasar").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the production binary: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// FindFreePort returns a TCP port that is not in use on loopback.
func FindFreePort() (int, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return 0, fmt.Errorf("find a free port: %w", err)
	}
	defer listener.Close()
	return int(listener.Addr().(*net.TCPAddr).AddrPort().Port()), nil
}

// StartServer runs binaryPath with config as its whole environment, and waits until it is healthy.
// The server logs to logFile.
func StartServer(ctx context.Context, binaryPath string, config app.Config, logFile *os.File) (*Server, error) {
	config.Host = "127.0.0.1"
	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Env = listVariables(reflect.ValueOf(config), "")
	command.Stderr = logFile
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", binaryPath, err)
	}
	server := &Server{URL: fmt.Sprintf("http://%s:%d", config.Host, config.Port), command: command, exited: make(chan struct{})}
	go func() {
		_ = command.Wait() // Kill and Stop end the process on purpose, so its exit status is not an error.
		close(server.exited)
	}()

	deadline := time.After(startTimeout)
	for !server.IsHealthy() {
		select {
		case <-server.exited:
			return nil, fmt.Errorf("the server exited at start-up; see %s", logFile.Name())
		case <-deadline:
			server.Kill()
			return nil, fmt.Errorf("the server was not healthy within %s; see %s", startTimeout, logFile.Name())
		case <-time.After(healthPollInterval):
		}
	}
	return server, nil
}

// listVariables returns the environment from which app.LoadConfig reads the non-zero fields of config.
func listVariables(config reflect.Value, prefix string) []string {
	var variables []string
	for field, value := range config.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		switch {
		case name == "" && value.Kind() == reflect.Struct:
			variables = append(variables, listVariables(value, prefix+field.Tag.Get("envPrefix"))...)
		case name != "" && !value.IsZero():
			variables = append(variables, fmt.Sprintf("%s%s=%v", prefix, name, value))
		}
	}
	return variables
}

// IsHealthy reports whether GET /healthz succeeds.
func (s *Server) IsHealthy() bool {
	response, err := (&http.Client{Timeout: time.Second}).Get(s.URL + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusNoContent
}

// ReadResidentMiB returns the server's resident set size.
func (s *Server) ReadResidentMiB() (int, error) {
	output, err := exec.Command("ps", "-o", "rss=", "-p", strconv.Itoa(s.command.Process.Pid)).Output()
	if err != nil {
		return 0, fmt.Errorf("read the server's resident set size: %w", err)
	}
	kibibytes, err := strconv.Atoi(strings.TrimSpace(string(output)))
	return kibibytes >> 10, err
}

// Stop sends SIGTERM and waits for the graceful shutdown.
func (s *Server) Stop() {
	s.sendSignal(syscall.SIGTERM)
}

// Kill sends SIGKILL and waits for the exit.
func (s *Server) Kill() {
	s.sendSignal(syscall.SIGKILL)
}

func (s *Server) sendSignal(signal os.Signal) {
	_ = s.command.Process.Signal(signal) // The only error is that the process has already exited.
	<-s.exited
}
