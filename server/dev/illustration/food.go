package illustration

const (
	white  rgb = 0xFFFFFF
	green  rgb = 0x0F7A4A
	yellow rgb = 0xFBBF24
	red    rgb = 0xB91C1C
	orange rgb = 0xD97706
	clay   rgb = 0x2B2523
	coffee rgb = 0x4A2511
)

// DrawInjeraPlatter draws a beyaynetu on a woven tray, from above.
func DrawInjeraPlatter(c *canvas) {
	c.fillBackground(0x7C2D12)
	drawInjeraTray(c)
	stews := [][2]rgb{
		{0x65A30D, 0x8BC53F},
		{0xFEF3C7, 0xF5D97A},
		{0xEAB308, 0xFCD34D},
		{0x3F6212, 0x5C8A1E},
		{0x9A3412, 0xC2541F},
		{0xF59E0B, 0xFDBA4D},
		{0x7F1D3A, 0xA52C52},
	}
	forEachOnCircle(len(stews), 400, 300, 168, func(index int, x, y float64) {
		drawStew(c, stews[index][0], stews[index][1], x, y, 54)
	})
	drawStew(c, red, 0xD9412B, 400, 300, 76)
	c.fillEllipse(0xFFF7E0, 400, 296, 25, 32)
	c.fillCircle(yellow, 400, 301, 14)
}

// DrawTibs draws fried meat with peppers on injera, from above.
func DrawTibs(c *canvas) {
	c.fillBackground(0x14532D)
	drawInjeraTray(c)
	c.fillCircle(0xD3BF9B, 404, 308, 176)
	c.fillCircle(clay, 400, 300, 172)
	c.fillCircle(coffee, 400, 300, 150)
	forEachInDisc(44, 400, 300, 128, func(index int, x, y float64) {
		c.strokeLine([]rgb{0x8A4420, 0xA85A2A, 0x733618}[index%3], 30, points{x - 5, y - 4, x + 5, y + float64(index%5*3-6)})
	})
	forEachInDisc(13, 404, 296, 120, func(index int, x, y float64) {
		tilt := float64(index%4*8 - 12)
		c.strokeLine([]rgb{0x65A30D, 0xFBE7D0, 0xDC2626}[index%3], 9, flattenCurves(x-18, y-tilt, x-8, y-14, x+8, y-14, x+18, y+tilt))
	})
}

func drawInjeraTray(c *canvas) {
	c.fillCircle(orange, 400, 300, 330)
	forEachOnCircle(48, 400, 300, 308, func(index int, x, y float64) {
		c.fillCircle([]rgb{green, 0xFDE68A}[index%2], x, y, []float64{12, 6}[index%2])
	})
	c.fillCircle(0xB45309, 400, 300, 288)
	c.fillCircle(0xEBDDC3, 400, 300, 278)
	forEachInDisc(420, 400, 300, 270, func(index int, x, y float64) {
		c.fillCircle(0xD3BF9B, x, y, 1.8+float64(index%3))
	})
}

func drawStew(c *canvas, base, highlight rgb, x, y, radius float64) {
	c.fillCircle(0xD3BF9B, x+2, y+6, radius+3)
	c.fillCircle(base, x, y, radius*0.9)
	forEachOnCircle(9, x, y, radius*0.58, func(_ int, x, y float64) { c.fillCircle(base, x, y, radius*0.44) })
	forEachInDisc(16, x, y, radius*0.76, func(index int, x, y float64) {
		c.fillEllipse(highlight, x, y, 5+float64(index%3), 4)
	})
}

// DrawJebena draws a clay coffee pot and cups on a table.
func DrawJebena(c *canvas) {
	c.fillBackground(0xFDE9C4)
	c.fillCircle(0xFBD79A, 400, 290, 225)
	c.fillRectangle(0x4D7C0F, 0, 470, width, 130)
	drawWovenBorder(c, 566)
	c.strokeLine(white, 9, flattenCurves(400, 88, 378, 66, 422, 50, 400, 22))
	c.strokeLine(clay, 17, flattenCurves(416, 190, 530, 170, 535, 290, 470, 335))
	c.fillPolygon(clay, flattenCurves(330, 385, 295, 350, 290, 290, 268, 252, 274, 246, 282, 243, 290, 243, 305, 280, 325, 310, 360, 325))
	c.fillPolygon(clay, flattenCurves(372, 150, 386, 200, 386, 260, 355, 310, 380, 320, 420, 320, 445, 310, 414, 260, 414, 200, 428, 150))
	c.fillEllipse(clay, 400, 150, 33, 10)
	c.fillPolygon(red, points{382, 143, 400, 104, 418, 143})
	c.fillEllipse(orange, 400, 474, 74, 20)
	c.fillEllipse(clay, 400, 382, 102, 92)
	c.strokeLine(0x57504C, 8, flattenCurves(324, 366, 328, 344, 340, 328, 358, 318))
	for index := range 7 {
		c.fillDiamond([]rgb{orange, 0xFDE9C4}[index%2], 331+float64(index)*23, 396, 9)
	}
	for _, x := range []float64{170, 310, 490, 630} {
		c.fillPolygon(white, flattenCurves(x-42, 484, x-40, 560, x+40, 560, x+42, 484))
		c.fillEllipse(white, x, 484, 42, 11)
		c.fillEllipse(coffee, x, 485, 35, 7)
		c.fillDiamond(red, x, 515, 9)
	}
}

// DrawMacchiato draws a layered macchiato in a glass.
func DrawMacchiato(c *canvas) {
	c.fillBackground(0x0F766E)
	c.fillCircle(0x149488, 400, 280, 235)
	c.fillRectangle(0xE9B872, 0, 450, width, 150)
	drawWovenBorder(c, 566)
	c.fillEllipse(0xC9954D, 406, 494, 176, 36)
	c.fillEllipse(white, 400, 482, 172, 36)
	c.fillEllipse(0xE5E7EB, 400, 480, 104, 19)
	c.fillPolygon(0xD5F1EC, points{290, 190, 510, 190, 478, 482, 322, 482})
	c.fillPolygon(0xFFF4DF, points{302, 204, 498, 204, 470, 456, 330, 456})
	c.fillPolygon(coffee, points{307, 252, 493, 252, 484, 330, 316, 330})
	c.fillPolygon(0xB9773C, points{315, 326, 485, 326, 479, 382, 321, 382})
	c.fillEllipse(0xD5F1EC, 400, 190, 110, 24)
	c.fillEllipse(0xFFF4DF, 400, 192, 99, 18)
	c.fillEllipse(0xB9773C, 400, 192, 42, 9)
	c.strokeLine(white, 7, points{326, 240, 344, 420})
	for _, x := range []float64{355, 400, 445} {
		c.strokeLine(0xD5F1EC, 8, flattenCurves(x, 142, x-24, 116, x+24, 96, x, 66))
	}
	for _, bean := range []points{{150, 490}, {192, 520}, {620, 515}, {664, 486}} {
		c.fillEllipse(coffee, bean[0], bean[1], 21, 14)
		c.strokeLine(0xB9773C, 3, points{bean[0] - 15, bean[1] + 2, bean[0] + 15, bean[1] - 2})
	}
}

// drawWovenBorder draws a tibeb band from top to the bottom edge.
func drawWovenBorder(c *canvas, top float64) {
	c.fillRectangle(clay, 0, top, width, height-top)
	for index := range 29 {
		c.fillDiamond([]rgb{yellow, 0xDC2626, 0x22A55B}[index%3], 8+float64(index)*28, (top+height)/2, 11)
	}
}
