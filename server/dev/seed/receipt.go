package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"strings"
	"time"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomonobold"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

const (
	receiptColumnCount = 26
	receiptLineHeight  = 38
	receiptToothWidth  = 24
)

var (
	receiptBounds = image.Rect(0, 0, 600, 800)
	paperBounds   = image.Rect(84, 70, 516, 716)
	tableColor    = color.RGBA{R: 0xB9, G: 0xA4, B: 0x88, A: 0xFF}
	paperColor    = color.RGBA{R: 0xFD, G: 0xFC, B: 0xF7, A: 0xFF}
	inkColor      = color.RGBA{R: 0x34, G: 0x40, B: 0x54, A: 0xFF}
)

type receipt struct {
	merchant, item, amount, currency string
	date                             time.Time
}

// drawReceipt returns a JPEG of a till receipt on a table.
func drawReceipt(content receipt) ([]byte, error) {
	typeface, err := opentype.Parse(gomonobold.TTF)
	if err != nil {
		return nil, fmt.Errorf("parse receipt font: %w", err)
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: 23, DPI: 72})
	if err != nil {
		return nil, fmt.Errorf("create receipt font face: %w", err)
	}

	canvas := image.NewRGBA(receiptBounds)
	fillRectangle(canvas, receiptBounds, tableColor)
	fillRectangle(canvas, paperBounds.Add(image.Pt(6, 6)), color.RGBA{A: 0x28})
	fillRectangle(canvas, paperBounds, paperColor)
	// The torn edge is a row of triangles under the paper.
	for x := paperBounds.Min.X; x < paperBounds.Max.X; x++ {
		offset := (x - paperBounds.Min.X) % receiptToothWidth
		fillRectangle(canvas, image.Rect(x, paperBounds.Max.Y, x+1, paperBounds.Max.Y+min(offset, receiptToothWidth-offset)), paperColor)
	}

	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(inkColor), Face: face}
	for index, line := range content.listLines() {
		drawer.Dot = fixed.P((receiptBounds.Dx()-drawer.MeasureString(line).Round())/2, paperBounds.Min.Y+(index+2)*receiptLineHeight)
		drawer.DrawString(line)
	}

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, nil); err != nil {
		return nil, fmt.Errorf("encode receipt: %w", err)
	}
	return encoded.Bytes(), nil
}

func (r receipt) listLines() []string {
	separator := strings.Repeat("-", receiptColumnCount)
	return []string{
		strings.ToUpper(r.merchant), r.date.Format("02/01/2006") + "  12:41", "", separator,
		alignColumns(r.item, ""), alignColumns("1 x", r.amount), separator,
		alignColumns("TOTAL "+r.currency, r.amount), alignColumns("CARD ****4417", r.amount),
		separator, "", "Please keep your receipt", "THANK YOU",
	}
}

func alignColumns(left, right string) string {
	return fmt.Sprintf("%-*.*s%s", receiptColumnCount-len(right), receiptColumnCount-len(right), left, right)
}

func fillRectangle(canvas draw.Image, bounds image.Rectangle, fill color.Color) {
	draw.Draw(canvas, bounds, image.NewUniform(fill), image.Point{}, draw.Over)
}
