"""Names the unit codes that shops send: ISO, UN/ECE Recommendation 20 and 21, and SAP's German ones."""

from purser.core.translation import Translator

BUILT_IN_UNIT_CODES = {
    "piece": ("", "PCE", "PC", "PCS", "EA", "C62", "H87", "ST", "STK"),
    "kg": ("KGM", "KG"),
    "l": ("LTR", "L"),
    "g": ("GRM", "G"),
    "ml": ("MLT", "ML"),
    "m": ("MTR", "M"),
}
PACKAGING_UNIT_CODES = {
    "bag": ("BG", "XBG", "BTL"),
    "bottle": ("BO", "XBO", "FL"),
    "box": ("BX", "XBX", "BOX"),
    "carton": ("CT", "XCT", "CS", "XCS", "KAR"),
    "pack": ("PK", "XPK", "PA", "XPA", "PAK"),
    "pair": ("PR", "PAA"),
    "roll": ("RO", "XRO", "ROL"),
    "set": ("SET",),
}


def get_unit_name(code: str, translator: Translator) -> str:
    """Return an unknown `code` unchanged."""
    for unit, codes in BUILT_IN_UNIT_CODES.items():
        if code in codes:
            return unit
    for unit, codes in PACKAGING_UNIT_CODES.items():
        if code in codes:
            return translator.translate(f"punchOut.units.{unit}")
    return code
