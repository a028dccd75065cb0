package fake

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/base64"
	"math/bits"
	"strconv"
	"unicode/utf16"

	"selasar.id/server/internal/insurance/bpjs"
)

// EncryptBPJSResponse returns the response field that BPJS sends for plaintext to a request with timestamp.
func EncryptBPJSResponse(credentials bpjs.Credentials, timestamp, plaintext string) string {
	content := compressLZString(plaintext)
	paddingCount := aes.BlockSize - len(content)%aes.BlockSize
	content = append(content, bytes.Repeat([]byte{byte(paddingCount)}, paddingCount)...)
	key := sha256.Sum256([]byte(credentials.ConsumerID + credentials.Secret + timestamp))
	block, _ := aes.NewCipher(key[:]) // A 32-byte key is always valid.
	cipher.NewCBCEncrypter(block, key[:aes.BlockSize]).CryptBlocks(content, content)
	return base64.StdEncoding.EncodeToString(content)
}

// compressLZString implements lz-string's compressToEncodedURIComponent.
func compressLZString(text string) []byte {
	const (
		alphabet          = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+-"
		codeEnd           = 2
		reservedCodeCount = 3
	)
	var stream []int
	writeValue := func(value, bitCount int) {
		for shift := range bitCount {
			stream = append(stream, value>>shift&1)
		}
	}
	// The decoder's dictionary size determines the width of each code.
	decoderSize := reservedCodeCount
	codes := map[string]int{}
	unwrittenLiterals := map[string]int{}
	writePhrase := func(phrase string) {
		width := bits.Len(uint(decoderSize))
		if len(stream) > 0 {
			decoderSize++
		}
		unit, isLiteral := unwrittenLiterals[phrase]
		if !isLiteral {
			writeValue(codes[phrase], width)
			return
		}
		literalCode := min(unit>>8, 1)
		writeValue(literalCode, width)
		writeValue(unit, 8<<literalCode)
		delete(unwrittenLiterals, phrase)
		decoderSize++
	}

	phrase := ""
	for _, unit := range utf16.Encode([]rune(text)) {
		symbol := strconv.Itoa(int(unit)) + ","
		if _, exists := codes[symbol]; !exists {
			codes[symbol], unwrittenLiterals[symbol] = len(codes)+reservedCodeCount, int(unit)
		}
		if _, exists := codes[phrase+symbol]; !exists {
			writePhrase(phrase)
			codes[phrase+symbol] = len(codes) + reservedCodeCount
			phrase = ""
		}
		phrase += symbol
	}
	if phrase != "" {
		writePhrase(phrase)
	}
	writeValue(codeEnd, bits.Len(uint(decoderSize)))

	sextets := make([]byte, len(stream)/6+1)
	for index, bit := range stream {
		sextets[index/6] |= byte(bit << (5 - index%6))
	}
	for index, sextet := range sextets {
		sextets[index] = alphabet[sextet]
	}
	return sextets
}
