"""Prints the size, text, image count and barcodes of each page of a PDF file as JSON."""

import json
import sys

import pypdfium2
import zxingcpp

RASTER_DPI = 200


def describe_page(page: pypdfium2.PdfPage) -> dict[str, object]:
    image = page.render(scale=RASTER_DPI / 72).to_pil()
    return {
        "size": [round(length) for length in page.get_size()],
        "text": page.get_textpage().get_text_range(),
        "imageCount": len(list(page.get_objects([pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))),
        "codes": [result.text for result in zxingcpp.read_barcodes(image)],
    }


json.dump([describe_page(page) for page in pypdfium2.PdfDocument(sys.argv[1])], sys.stdout)
