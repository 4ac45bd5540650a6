// Package images checks and re-encodes uploaded JPEG and PNG images.
package images

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"strconv"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"staffnook/server/internal/apperror"
)

// The supported formats.
const (
	ContentTypeJPEG = "image/jpeg"
	ContentTypePNG  = "image/png"
)

// MaxUploadEdge is the longest edge of an upload in pixels. The app scales every photo to it.
const MaxUploadEdge = 1600

const (
	maxMegapixels = 40
	maxPixelCount = maxMegapixels * 1_000_000
	// A photo is about 2 megapixels, so four are decoded at once.
	concurrentPixelCount = 8_000_000
)

var (
	errInvalidImage  = apperror.Invalid("invalid_image", "file is not a complete JPEG or PNG image")
	errTooManyPixels = apperror.Invalid("too_many_pixels", fmt.Sprintf("image exceeds %d megapixels", maxMegapixels)).
				WithParam("maxMegapixels", strconv.Itoa(maxMegapixels))
	errEdgeTooLong = apperror.Invalid("image_too_large", fmt.Sprintf("image has an edge longer than %d px", MaxUploadEdge)).
			WithParam("maxEdge", strconv.Itoa(MaxUploadEdge))
	errIncompressible = apperror.Invalid("invalid_image", "image cannot be compressed to the size limit")

	jpegQualities = []int{85, 70, 55, 40, 25}

	// Decoding takes at least 4 bytes a pixel, so this bounds the process's memory under parallel uploads.
	decodingPixels = semaphore.NewWeighted(concurrentPixelCount)
)

// Image is an encoded image.
type Image struct {
	Content     []byte
	ContentType string
	Width       int
	Height      int
}

// Output describes the result of Reencode.
type Output struct {
	ContentType string
	// MaxEdge is the longest edge in pixels. A smaller image is not enlarged.
	MaxEdge int
	// MaxBytes lowers a JPEG's quality until it fits. A PNG ignores it.
	MaxBytes int
}

// ReencodeUpload checks and re-encodes a client's file. It refuses an edge over MaxUploadEdge before
// decoding, because a PNG of 300 kB can decode to 320 MB.
func ReencodeUpload(ctx context.Context, content []byte, output Output) (Image, error) {
	source, err := Inspect(content)
	if err != nil {
		return Image{}, err
	}
	if max(source.Width, source.Height) > MaxUploadEdge {
		return Image{}, errEdgeTooLong
	}
	return Reencode(ctx, source, output)
}

// Inspect reads the header of content without decoding it, and refuses more than 40 megapixels.
func Inspect(content []byte) (Image, error) {
	contentType := http.DetectContentType(content)
	decodeConfig := jpeg.DecodeConfig
	if contentType == ContentTypePNG {
		decodeConfig = png.DecodeConfig
	}
	header, err := decodeConfig(bytes.NewReader(content))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return Image{}, errInvalidImage
	}
	if header.Width*header.Height > maxPixelCount {
		return Image{}, errTooManyPixels
	}
	return Image{Content: content, ContentType: contentType, Width: header.Width, Height: header.Height}, nil
}

// Reencode decodes a result of Inspect and returns it upright, scaled and without any metadata.
func Reencode(ctx context.Context, source Image, output Output) (Image, error) {
	weight := int64(min(source.Width*source.Height, concurrentPixelCount))
	if err := decodingPixels.Acquire(ctx, weight); err != nil {
		return Image{}, fmt.Errorf("wait to decode image: %w", err)
	}
	defer decodingPixels.Release(weight)

	pixels, err := decodePixels(source)
	if err != nil {
		return Image{}, errInvalidImage
	}
	if max(source.Width, source.Height) > output.MaxEdge {
		pixels = imaging.Fit(pixels, output.MaxEdge, output.MaxEdge, imaging.CatmullRom)
	}
	content, err := encodePixels(pixels, output)
	if err != nil {
		return Image{}, err
	}
	return Image{Content: content, ContentType: output.ContentType, Width: pixels.Bounds().Dx(), Height: pixels.Bounds().Dy()}, nil
}

func decodePixels(source Image) (image.Image, error) {
	if source.ContentType == ContentTypePNG {
		// imaging would decode every frame of an animated PNG, which the pixel limit does not count.
		return png.Decode(bytes.NewReader(source.Content))
	}
	return imaging.Decode(bytes.NewReader(source.Content), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
}

func encodePixels(pixels image.Image, output Output) ([]byte, error) {
	var content bytes.Buffer
	if output.ContentType == ContentTypePNG {
		if err := png.Encode(&content, pixels); err != nil {
			return nil, fmt.Errorf("encode PNG: %w", err)
		}
		return content.Bytes(), nil
	}

	// JPEG would turn transparent areas black.
	opaque := image.NewRGBA(pixels.Bounds())
	draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Rect, pixels, opaque.Rect.Min, draw.Over)
	for _, quality := range jpegQualities {
		content.Reset()
		if err := jpeg.Encode(&content, opaque, &jpeg.Options{Quality: quality}); err != nil {
			return nil, fmt.Errorf("encode JPEG: %w", err)
		}
		if content.Len() <= output.MaxBytes {
			return content.Bytes(), nil
		}
	}
	return nil, errIncompressible
}
