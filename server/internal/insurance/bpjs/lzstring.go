package bpjs

import (
	"errors"
	"fmt"
	"math/bits"
	"slices"
	"strings"
	"unicode/utf16"
)

// lzAlphabet is the alphabet of lz-string's URI encoding. Each character holds six bits, most significant first.
const lzAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+-"

// The reserved codes of an lz-string stream. Every higher code is a dictionary index.
const (
	codeLiteral8 = iota
	codeLiteral16
	codeEnd
	reservedCodeCount
)

const maxDecompressedUnits = 1 << 20

type bitReader struct {
	text     string
	bitIndex int
}

// readValue reads bitCount bits, least significant first.
func (r *bitReader) readValue(bitCount int) (int, error) {
	value := 0
	for shift := range bitCount {
		if r.bitIndex/6 >= len(r.text) {
			return 0, errors.New("lz-string input ends before its end code")
		}
		sextet := strings.IndexByte(lzAlphabet, r.text[r.bitIndex/6])
		if sextet < 0 {
			return 0, fmt.Errorf("lz-string input has an invalid character at index %d", r.bitIndex/6)
		}
		value |= (sextet >> (5 - r.bitIndex%6) & 1) << shift
		r.bitIndex++
	}
	return value, nil
}

// decompress reverses lz-string's compressToEncodedURIComponent, an LZW variant over UTF-16 code units.
func decompress(compressed string) (string, error) {
	reader := bitReader{text: compressed}
	dictionary := make([][]uint16, reservedCodeCount)
	var output, previous []uint16
	for len(output) <= maxDecompressedUnits {
		code, err := reader.readValue(bits.Len(uint(len(dictionary))))
		var phrase []uint16
		switch {
		case err != nil:
			return "", err
		case code == codeEnd:
			return string(utf16.Decode(output)), nil
		case code == codeLiteral8 || code == codeLiteral16:
			unit, err := reader.readValue(8 << code)
			if err != nil {
				return "", err
			}
			phrase = []uint16{uint16(unit)}
			dictionary = append(dictionary, phrase)
		case code < len(dictionary):
			phrase = dictionary[code]
		case code == len(dictionary) && previous != nil:
			phrase = slices.Concat(previous, previous[:1])
		default:
			return "", fmt.Errorf("lz-string code %d is not in the dictionary", code)
		}
		if previous != nil {
			dictionary = append(dictionary, slices.Concat(previous, phrase[:1]))
		}
		output, previous = append(output, phrase...), phrase
	}
	return "", fmt.Errorf("lz-string output exceeds %d code units", maxDecompressedUnits)
}
