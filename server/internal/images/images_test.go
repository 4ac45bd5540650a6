package images_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/images"
)

var jpegOutput = images.Output{ContentType: images.ContentTypeJPEG, MaxEdge: 1600, MaxBytes: 999_999}

func reencodeContent(t *testing.T, content []byte, output images.Output) images.Image {
	t.Helper()
	source, err := images.Inspect(content)
	require.NoError(t, err)
	result, err := images.Reencode(t.Context(), source, output)
	require.NoError(t, err)
	return result
}

func encodePNG(t *testing.T, pixels image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, pixels))
	return content.Bytes()
}

func TestInspect_RefusesMoreThan40MegapixelsFromHeader(t *testing.T) {
	content := apitest.BuildJPEG(t, 8, 8)
	_, frameHeader, _ := bytes.Cut(content, []byte{0xFF, 0xC0})
	binary.BigEndian.PutUint16(frameHeader[3:], 5001)
	binary.BigEndian.PutUint16(frameHeader[5:], 8000)

	_, err := images.Inspect(content)

	assert.ErrorContains(t, err, "too_many_pixels")
}

func TestReencode_AppliesOrientationAndScales(t *testing.T) {
	actual := reencodeContent(t, apitest.AddEXIF(apitest.BuildJPEG(t, 4032, 3024), 6, ""), jpegOutput)

	assert.Equal(t, image.Pt(1200, 1600), image.Pt(actual.Width, actual.Height))
}

func TestReencode_DropsMetadata(t *testing.T) {
	actual := reencodeContent(t, apitest.AddEXIF(apitest.BuildJPEG(t, 8, 8), 1, "Alex Example"), jpegOutput)

	assert.NotContains(t, string(actual.Content), "Exif")
	assert.NotContains(t, string(actual.Content), "Alex Example")
}

func TestReencode_LowersQualityToFitMaxBytes(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 200, 200))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)
	output := jpegOutput
	output.MaxBytes = len(reencodeContent(t, encodePNG(t, noise), jpegOutput).Content) - 1

	actual := reencodeContent(t, encodePNG(t, noise), output)

	assert.LessOrEqual(t, len(actual.Content), output.MaxBytes)
}

func TestReencode_MakesTransparencyWhiteInJPEG(t *testing.T) {
	result := reencodeContent(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))), jpegOutput)

	actual, err := jpeg.Decode(bytes.NewReader(result.Content))
	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(0, 0)))
}

func TestReencode_KeepsTransparencyInPNG(t *testing.T) {
	output := images.Output{ContentType: images.ContentTypePNG, MaxEdge: 4}

	result := reencodeContent(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))), output)

	actual, err := png.Decode(bytes.NewReader(result.Content))
	require.NoError(t, err)
	assert.Equal(t, color.Alpha{}, color.AlphaModel.Convert(actual.At(0, 0)))
}
