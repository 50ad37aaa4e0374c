package illustration

// DrawDocument draws a stamped certificate on a desk, with lines in place of text.
func DrawDocument(c *canvas) {
	c.fillBackground(0xD9C3A0)
	c.fillRectangle(0x078930, 90, 60, 620, 480)
	c.fillRectangle(0xFFFDF5, 102, 72, 596, 456)
	c.fillCircle(0xFBBF24, 400, 140, 36)
	c.fillRectangle(0x1F2937, 260, 198, 280, 20)
	for row, lineWidth := range []float64{480, 430, 470, 300} {
		c.fillRectangle(0xCBD5E1, 160, 260+float64(row)*36, lineWidth, 12)
	}
	c.strokeLine(0x1D4ED8, 5, points{170, 470, 200, 440, 215, 475, 250, 445, 265, 470, 320, 455})
	c.fillCircle(0x7E22CE, 580, 448, 54)
	c.fillCircle(0xFFFDF5, 580, 448, 46)
	c.fillCircle(0x7E22CE, 580, 448, 24)
}
