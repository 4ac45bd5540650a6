// Package color derives colours from a company's brand colour.
package color

import (
	"encoding/hex"
	"fmt"
	"math"
	"strings"
)

// SelectTextColor returns black or white, whichever has the higher WCAG contrast on a #RRGGBB background.
func SelectTextColor(background string) (string, error) {
	channels, err := hex.DecodeString(strings.TrimPrefix(background, "#"))
	if err != nil {
		return "", fmt.Errorf("parse color %q: %w", background, err)
	}
	luminance := 0.2126*linearizeChannel(channels[0]) + 0.7152*linearizeChannel(channels[1]) + 0.0722*linearizeChannel(channels[2])
	contrastWithBlack := (luminance + 0.05) / 0.05
	contrastWithWhite := 1.05 / (luminance + 0.05)
	if contrastWithBlack > contrastWithWhite {
		return "#000000", nil
	}
	return "#FFFFFF", nil
}

func linearizeChannel(channel byte) float64 {
	value := float64(channel) / 255
	if value <= 0.04045 {
		return value / 12.92
	}
	return math.Pow((value+0.055)/1.055, 2.4)
}
