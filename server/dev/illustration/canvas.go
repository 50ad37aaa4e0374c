// Package illustration draws the flat pictures that the demo reviews use as photos.
package illustration

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"

	"golang.org/x/image/vector"
)

const (
	width             = 800
	height            = 600
	jpegQuality       = 88
	ellipsePointCount = 64
	curvePointCount   = 20
)

// Scene draws one picture on an 800 × 600 canvas. Its subject is central, because cards crop the sides.
type Scene func(*canvas)

// EncodeJPEG draws scene and returns it as a JPEG.
func EncodeJPEG(scene Scene) ([]byte, error) {
	target := &canvas{image: image.NewRGBA(image.Rect(0, 0, width, height))}
	scene(target)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, target.image, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}

// rgb is an opaque colour written as 0xRRGGBB.
type rgb uint32

// points holds x and y coordinates in turn.
type points []float64

type canvas struct {
	image      *image.RGBA
	rasterizer vector.Rasterizer
}

func (c *canvas) fillPolygon(fill rgb, outline points) {
	var bounds image.Rectangle
	for index := 0; index < len(outline); index += 2 {
		x, y := int(outline[index]), int(outline[index+1])
		bounds = bounds.Union(image.Rect(x-1, y-1, x+2, y+2))
	}
	bounds = bounds.Intersect(c.image.Bounds())
	c.rasterizer.Reset(bounds.Dx(), bounds.Dy())
	addPoint := c.rasterizer.MoveTo
	for index := 0; index < len(outline); index += 2 {
		addPoint(float32(outline[index])-float32(bounds.Min.X), float32(outline[index+1])-float32(bounds.Min.Y))
		addPoint = c.rasterizer.LineTo
	}
	c.rasterizer.ClosePath()
	source := image.NewUniform(color.RGBA{R: uint8(fill >> 16), G: uint8(fill >> 8), B: uint8(fill), A: 0xFF})
	c.rasterizer.Draw(c.image, bounds, source, image.Point{})
}

func (c *canvas) fillRectangle(fill rgb, x, y, width, height float64) {
	c.fillPolygon(fill, points{x, y, x + width, y, x + width, y + height, x, y + height})
}

func (c *canvas) fillBackground(fill rgb) {
	c.fillRectangle(fill, 0, 0, width, height)
}

func (c *canvas) fillEllipse(fill rgb, x, y, radiusX, radiusY float64) {
	var outline points
	for index := range ellipsePointCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / ellipsePointCount)
		outline = append(outline, x+radiusX*cosine, y+radiusY*sine)
	}
	c.fillPolygon(fill, outline)
}

func (c *canvas) fillCircle(fill rgb, x, y, radius float64) {
	c.fillEllipse(fill, x, y, radius, radius)
}

func (c *canvas) fillDiamond(fill rgb, x, y, radius float64) {
	c.fillPolygon(fill, points{x, y - radius, x + radius, y, x, y + radius, x - radius, y})
}

// fillArch fills a rectangle whose top is a semicircle.
func (c *canvas) fillArch(fill rgb, x, y, width, height float64) {
	c.fillCircle(fill, x+width/2, y+width/2, width/2)
	c.fillRectangle(fill, x, y+width/2, width, height-width/2)
}

// strokeLine draws line with round joins and ends.
func (c *canvas) strokeLine(fill rgb, thickness float64, line points) {
	c.fillCircle(fill, line[0], line[1], thickness/2)
	for index := 2; index < len(line); index += 2 {
		startX, startY, endX, endY := line[index-2], line[index-1], line[index], line[index+1]
		sine, cosine := math.Sincos(math.Atan2(endY-startY, endX-startX))
		offsetX, offsetY := -sine*thickness/2, cosine*thickness/2
		c.fillPolygon(fill, points{
			startX + offsetX, startY + offsetY, endX + offsetX, endY + offsetY,
			endX - offsetX, endY - offsetY, startX - offsetX, startY - offsetY,
		})
		c.fillCircle(fill, endX, endY, thickness/2)
	}
}

// flattenCurves converts a start point and cubic Bézier segments (two control points and an end point each) to points.
func flattenCurves(path ...float64) points {
	flattened := points{path[0], path[1]}
	for start := 0; start+7 < len(path); start += 6 {
		for step := 1; step <= curvePointCount; step++ {
			t := float64(step) / curvePointCount
			u := 1 - t
			for axis := start; axis < start+2; axis++ {
				flattened = append(flattened, u*u*u*path[axis]+3*u*u*t*path[axis+2]+3*u*t*t*path[axis+4]+t*t*t*path[axis+6])
			}
		}
	}
	return flattened
}

// forEachOnCircle calls draw at count evenly spaced points of a circle.
func forEachOnCircle(count int, x, y, radius float64, draw func(index int, x, y float64)) {
	for index := range count {
		sine, cosine := math.Sincos(2*math.Pi*float64(index)/float64(count) - math.Pi/2)
		draw(index, x+radius*cosine, y+radius*sine)
	}
}

// forEachInDisc calls draw at count points that cover a disc evenly, on a golden-angle spiral.
func forEachInDisc(count int, x, y, radius float64, draw func(index int, x, y float64)) {
	for index := range count {
		sine, cosine := math.Sincos(float64(index) * math.Pi * (3 - math.Sqrt(5)))
		distance := radius * math.Sqrt((float64(index)+0.5)/float64(count))
		draw(index, x+distance*cosine, y+distance*sine)
	}
}
