"""An A4 page with the organisation's header and a page footer."""

from pathlib import Path
from typing import cast

from fpdf import FPDF, FontFace
from fpdf.fonts import TTFFont

from purser.core.branding import Brand

FONT_DIRECTORY = Path(__file__).parent / "fonts"
TEXT_COLOR = "#1E293B"
SECONDARY_TEXT_COLOR = "#55657B"
RULE_COLOR = "#E1E8F0"
HEADING_FILL_COLOR = "#F4F7FB"
MARGIN_MILLIMETRES = 14
HEADER_HEIGHT_MILLIMETRES = 24
LOGO_MILLIMETRES = 16


class BrandedPdf(FPDF):
    table_heading_style = FontFace(emphasis="BOLD", color=SECONDARY_TEXT_COLOR, fill_color=HEADING_FILL_COLOR)

    def __init__(self, brand: Brand, title: str, language: str) -> None:
        super().__init__(format="A4")
        self.brand = brand
        self.heading = title
        self.set_title(title)
        self.set_lang(language)
        # Without this, "{nb}" in a user's text would be replaced by the page count.
        self.alias_nb_pages("")
        self.add_font("Jakarta", "", FONT_DIRECTORY / "PlusJakartaSans_400Regular.ttf")
        self.add_font("Jakarta", "B", FONT_DIRECTORY / "PlusJakartaSans_700Bold.ttf")
        self.set_margins(MARGIN_MILLIMETRES, MARGIN_MILLIMETRES)
        self.set_font("Jakarta", size=9.5)
        self.set_text_color(TEXT_COLOR)
        self.set_draw_color(RULE_COLOR)
        self.add_page()

    def normalize_text(self, text: str) -> str:
        """Called for all text. Loads the large fallback font only for a script that the main font lacks."""
        main_font = cast(TTFFont, self.fonts["jakarta"])
        needs_fallback = any(ord(character) not in main_font.cmap for character in "".join(text.split()))
        if needs_fallback and "dejavu" not in self.fonts:
            self.add_font("DejaVu", "", FONT_DIRECTORY / "DejaVuSans.ttf")
            self.set_fallback_fonts(["DejaVu"], exact_match=False)
        return super().normalize_text(text)

    def header(self) -> None:
        with self.local_context(fill_color=self.brand.color, text_color=self.brand.text_color):
            self.rect(0, 0, self.w, HEADER_HEIGHT_MILLIMETRES, style="F")
            self.set_font(style="B", size=14)
            self.set_y(6)
            if logo := self.brand.logo_png:
                logo_y = (HEADER_HEIGHT_MILLIMETRES - LOGO_MILLIMETRES) / 2
                self.image(logo, self.l_margin, logo_y, LOGO_MILLIMETRES, LOGO_MILLIMETRES)
                self.set_x(self.l_margin + LOGO_MILLIMETRES + 3)
            self.cell(0, 7, " ".join(self.brand.name.split()), new_x="LEFT", new_y="NEXT")
            self.set_font(style="", size=10.5)
            self.cell(0, 6, self.heading)
        self.set_y(HEADER_HEIGHT_MILLIMETRES + 8)

    def footer(self) -> None:
        with self.local_context(text_color=SECONDARY_TEXT_COLOR):
            self.set_font(style="", size=8)
            self.set_y(-14)
            self.cell(0, 6, f"{self.heading} · {self.page_no()}", align="R")
