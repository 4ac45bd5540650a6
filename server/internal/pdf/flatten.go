package pdf

import (
	"image"
	"image/draw"

	"github.com/klippa-app/go-pdfium/responses"
)

// flattenOnWhite gives a page with transparency a background, which JPEG would otherwise make black.
func flattenOnWhite(page responses.RenderPage) image.Image {
	pixels, isRGBA := page.RenderedImage.(*image.RGBA)
	if !page.HasTransparency || !isRGBA {
		return page.RenderedImage
	}
	// PDFium's colours are not premultiplied, whatever the type says.
	source := &image.NRGBA{Pix: pixels.Pix, Stride: pixels.Stride, Rect: pixels.Rect}
	flattened := image.NewRGBA(source.Rect)
	draw.Draw(flattened, source.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, source.Rect, source, image.Point{}, draw.Over)
	return flattened
}
