package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"selasar.id/server/internal/codelist"
)

func runImportCodes(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: selasar import-codes FILE")
	}
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer file.Close()
	list, err := codelist.ParseFile(file)
	if err != nil {
		return fmt.Errorf("%s: %w; nothing was imported", arguments[0], err)
	}

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	counts, err := codelist.NewService(pool).ImportList(ctx, list)
	if err != nil {
		return err
	}
	fmt.Printf("Imported %d %s codes: %d added, %d retitled, %d unchanged. Deactivated %d that the file no longer lists.\n",
		len(list.Entries), codelist.GetSystemName(list.System), counts.Added, counts.Retitled, counts.Unchanged, counts.Deactivated)
	return nil
}
