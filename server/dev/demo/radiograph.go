package demo

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"
)

const radiographSize = 900

// drawChestRadiograph returns a schematic JPEG of a chest with an opacity in the right lower lobe.
func drawChestRadiograph() ([]byte, error) {
	picture := image.NewGray(image.Rect(0, 0, radiographSize, radiographSize))
	for row := range radiographSize {
		for column := range radiographSize {
			density := computeDensity(2*float64(column)/radiographSize-1, 2*float64(row)/radiographSize-1)
			picture.SetGray(column, row, color.Gray{Y: uint8(255 * min(density, 0.95))})
		}
	}
	var content bytes.Buffer
	err := jpeg.Encode(&content, picture, &jpeg.Options{Quality: 95})
	return content.Bytes(), err
}

// computeDensity returns the brightness at x and y, which run from -1 at the top left to 1.
func computeDensity(x, y float64) float64 {
	side := math.Abs(x)
	body := max(computeEllipse(x, y-0.3, 0.9, 1.4, 0.04), computeEllipse(x, y+0.55, 1.25, 0.33, 0.12), computeEllipse(x, y+1, 0.24, 0.5, 0.1))
	diaphragm := computeEllipse(side-0.36, y-0.95-0.04*x, 0.52, 0.48, 0.03)
	heart := computeEllipse(x-0.1-0.15*(y-0.25), y-0.3, 0.3, 0.33, 0.06)
	lung := computeEllipse(side-0.4-0.09*y, y-0.12, 0.31, 0.83, 0.06) * (1 - diaphragm) * (1 - heart)

	ribPhase := (y - 1.3*(side-0.3)*(side-0.3)) * 38
	ribs := math.Pow(max(0, math.Sin(ribPhase)), 1.5) * computeEllipse(x, y-0.05, 0.8, 0.85, 0.05) * (1 - 0.7*diaphragm) * min(1, 20*side*side)
	clavicle := computeEllipse(side-0.38, y+0.55+0.3*(side-0.38), 0.3, 0.028, 0.3)
	spine := computeEllipse(x, y, 0.085, 3, 0.25) * (0.85 + 0.15*math.Sin(y*55))
	consolidation := computeEllipse(x+0.43, y-0.3, 0.17, 0.13, 0.45) * (0.9 + 0.1*math.Sin(x*43+y*17)*math.Sin(y*37-x*23))

	return 0.03 + body*(0.46+0.12*diaphragm) - 0.38*lung + 0.14*heart*(1-diaphragm) + 0.13*ribs + 0.2*clavicle + 0.2*spine + 0.45*consolidation*lung
}

// computeEllipse returns 1 inside the ellipse and 0 outside, with an edge of relative width blur.
func computeEllipse(x, y, radiusX, radiusY, blur float64) float64 {
	return (1 - math.Tanh((math.Hypot(x/radiusX, y/radiusY)-1)/blur)) / 2
}
