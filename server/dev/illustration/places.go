package illustration

// DrawHotel draws a hotel with balconies and a pool.
func DrawHotel(c *canvas) {
	c.fillBackground(0xBFE3F7)
	c.fillCircle(0xFEF3C7, 650, 110, 56)
	drawCloud(c, 130, 120)
	drawHills(c, 0x9CCBB0, 330)
	c.fillRectangle(0x6BA539, 0, 450, width, 150)
	c.fillRectangle(0xF3DDB8, 170, 250, 460, 210)
	c.fillRectangle(0xC2410C, 158, 236, 484, 18)
	c.fillRectangle(0xFFF7E8, 280, 130, 240, 330)
	c.fillPolygon(0xC2410C, points{258, 134, 300, 84, 500, 84, 542, 134})
	drawBalcony := func(x, y float64) {
		c.fillArch(0x4338CA, x, y, 42, 54)
		c.fillRectangle(orange, x-6, y+42, 54, 13)
	}
	for column := range 3 {
		for row := range 3 {
			drawBalcony(306+float64(column)*73, 154+float64(row)*72)
		}
	}
	for _, x := range []float64{204, 554} {
		drawBalcony(x, 282)
		drawBalcony(x, 368)
	}
	c.fillArch(coffee, 366, 384, 68, 76)
	c.fillPolygon(red, points{336, 400, 352, 374, 448, 374, 464, 400})
	c.strokeLine(0xFFF7E8, 92, points{220, 530, 580, 530})
	c.strokeLine(0x38BDF8, 72, points{220, 530, 580, 530})
	drawRipples(c, 0xBAE6FD, points{260, 520, 380, 542, 490, 518})
	drawPalm(c, 100, 490)
	drawPalm(c, 704, 490)
}

// DrawCastle draws a stone castle with domed towers at sunset.
func DrawCastle(c *canvas) {
	const stone, shadedStone, opening rgb = 0xB98552, 0x96653A, 0x4A2C17
	c.fillBackground(0xFDD9A0)
	c.fillCircle(0xFBB45C, 400, 290, 240)
	drawCloud(c, 660, 110)
	drawHills(c, 0xC9A66B, 380)
	c.fillRectangle(0x5B8C2A, 0, 490, width, 110)
	drawWall := func(fill rgb, x, y, wallWidth float64) {
		c.fillRectangle(fill, x, y, wallWidth, 500-y)
		for merlon := x; merlon < x+wallWidth; merlon += 40 {
			c.fillArch(fill, merlon, y-24, 24, 26)
		}
	}
	drawWall(shadedStone, 328, 130, 144)
	drawWall(stone, 228, 280, 344)
	c.fillRectangle(shadedStone, 228, 378, 344, 8)
	for _, x := range []float64{164, 552} {
		c.fillEllipse(0xE2BC8A, x+42, 240, 38, 54)
		c.fillPolygon(shadedStone, points{x + 2, 240, x + 82, 240, x + 92, 500, x - 8, 500})
		c.fillRectangle(opening, x-4, 236, 92, 9)
		c.fillArch(opening, x+30, 290, 24, 46)
		c.fillArch(opening, x+30, 396, 24, 46)
	}
	for _, window := range []points{{356, 166}, {414, 166}, {286, 304}, {352, 304}, {418, 304}, {484, 304}, {286, 410}, {484, 410}} {
		c.fillArch(opening, window[0], window[1], 30, 54)
	}
	c.fillArch(0xE2BC8A, 356, 396, 88, 104)
	c.fillArch(opening, 367, 407, 66, 93)
	c.fillPolygon(0xE9CFA0, points{367, 500, 433, 500, 500, 600, 300, 600})
	drawAcacia(c, 70, 520)
	drawAcacia(c, 738, 530)
}

// DrawMarket draws a spice stall under a striped awning.
func DrawMarket(c *canvas) {
	c.fillBackground(0xFBE3BC)
	c.fillRectangle(0xC98B4E, 0, 400, width, 200)
	for index := range 9 {
		stripe, x := []rgb{red, 0xFFF7E8, green, 0xFFF7E8}[index%4], float64(index)*90-5
		c.fillRectangle(stripe, x, 0, 90, 100)
		c.fillCircle(stripe, x+45, 100, 45)
	}
	for index := range 5 {
		x, basket := 80+float64(index)*160, []rgb{orange, 0x7E22CE, 0x0F766E}[index%3]
		c.strokeLine(coffee, 3, points{x, 146, x, 180})
		c.fillCircle(basket, x, 214, 42)
		forEachOnCircle(10, x, 214, 29, func(_ int, x, y float64) { c.fillDiamond(0xFEF3C7, x, y, 7) })
		c.fillCircle(yellow, x, 214, 12)
	}
	for index, spice := range []rgb{0x65A30D, 0x9A3412, 0xF97316, coffee} {
		drawSpiceBasket(c, spice, 100+float64(index)*200, 370)
	}
	for index, spice := range []rgb{0xEAB308, 0xC81E1E, 0xFEF3C7} {
		drawSpiceBasket(c, spice, 200+float64(index)*200, 486)
	}
}

func drawSpiceBasket(c *canvas, spice rgb, x, y float64) {
	c.fillPolygon(spice, flattenCurves(x-80, y, x-10, y-125, x+10, y-125, x+80, y))
	c.fillPolygon(0x8A5526, points{x - 86, y, x + 86, y, x + 64, y + 88, x - 64, y + 88})
	c.strokeLine(0xF0C987, 16, points{x - 84, y, x + 84, y})
	for index := range 5 {
		c.fillDiamond([]rgb{0xF0C987, 0x22A55B}[index%2], x-52+float64(index)*26, y+46, 12)
	}
}

// DrawLake draws a papyrus boat on a lake at sunrise.
func DrawLake(c *canvas) {
	c.fillBackground(0xFED7AA)
	c.fillCircle(0xFDBA74, 400, 260, 190)
	c.fillCircle(0xFFF3C4, 400, 260, 110)
	drawCloud(c, 140, 110)
	drawCloud(c, 660, 160)
	drawHills(c, 0x4F8F86, 290)
	c.fillRectangle(0x0E7490, 0, 340, width, 260)
	drawRipples(c, 0xFDE2A7, points{290, 362, 446, 366, 270, 388, 470, 392})
	drawRipples(c, 0x3BA3BC, points{150, 400, 590, 390, 230, 560, 520, 552, 390, 580})
	c.fillEllipse(0x0B5B72, 400, 512, 170, 16)
	c.fillCircle(coffee, 400, 372, 19)
	c.fillPolygon(white, flattenCurves(366, 480, 366, 362, 434, 362, 434, 480))
	c.strokeLine(red, 6, points{378, 446, 420, 414})
	c.fillPolygon(0xD9A441, flattenCurves(196, 410, 230, 545, 570, 545, 604, 410, 540, 488, 260, 488, 196, 410))
	for _, x := range []float64{300, 366, 434, 500} {
		c.strokeLine(0x8A5526, 5, points{x, 470, x, 498})
	}
	c.strokeLine(coffee, 6, points{412, 404, 500, 536})
	for index, x := range []float64{30, 66, 104, 700, 738, 772} {
		top := 400 + float64(index*37%70)
		c.strokeLine(0x14532D, 6, points{x, 600, x + 8, top})
		forEachOnCircle(11, x+8, top, 28, func(_ int, tipX, tipY float64) { c.strokeLine(0x6BA539, 4, points{x + 8, top, tipX, tipY}) })
	}
}

func drawCloud(c *canvas, x, y float64) {
	c.strokeLine(white, 36, points{x - 56, y, x + 56, y})
	c.fillCircle(white, x-16, y-20, 32)
	c.fillCircle(white, x+26, y-12, 24)
}

func drawHills(c *canvas, fill rgb, y float64) {
	ridge := flattenCurves(0, y, 120, y-110, 220, y+30, 400, y+20, 560, y+10, 660, y-120, width, y-10)
	c.fillPolygon(fill, append(ridge, width, height, 0, height))
}

func drawRipples(c *canvas, fill rgb, starts points) {
	for index := 0; index < len(starts); index += 2 {
		c.strokeLine(fill, 6, points{starts[index], starts[index+1], starts[index] + 64, starts[index+1]})
	}
}

func drawPalm(c *canvas, x, y float64) {
	top := y - 200
	c.strokeLine(0x8A5526, 14, flattenCurves(x, y, x-12, y-70, x-10, y-140, x, top))
	for _, tip := range []points{{-86, 34}, {-76, -26}, {-44, -60}, {46, -58}, {80, -20}, {84, 38}} {
		tipX, tipY := x+tip[0], top+tip[1]
		middleX, middleY := (x+tipX)/2, (top+tipY)/2
		c.fillPolygon(green, flattenCurves(x, top, middleX-8, middleY-34, middleX+tip[0]/3, middleY-24, tipX, tipY, middleX+8, middleY+8, middleX, middleY+8, x, top))
	}
}

func drawAcacia(c *canvas, x, y float64) {
	c.strokeLine(coffee, 11, points{x, y, x, y - 70, x - 30, y - 120})
	c.strokeLine(coffee, 8, points{x, y - 70, x + 32, y - 120})
	c.fillEllipse(0x3F6212, x, y-128, 82, 22)
	c.fillEllipse(0x4D7C0F, x+6, y-146, 54, 18)
}
