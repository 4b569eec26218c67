"""The size limits of a price list. Has no imports, because the workbook reader loads it at start-up."""

MEGABYTE = 1024 * 1024

MAX_ROW_COUNT = 100_000
# Rows above the header, such as a title and an address.
MAX_LEADING_ROW_COUNT = 50
MAX_COLUMN_COUNT = 200
# Empty cells and empty rows count too.
MAX_CELL_COUNT = 5_000_000

MAX_UNCOMPRESSED_BYTES = 200 * MEGABYTE
MAX_WORKBOOK_TEXT_BYTES = 60 * MEGABYTE
MAX_WORKBOOK_MEMORY_BYTES = 640 * MEGABYTE
WORKBOOK_TIMEOUT_SECONDS = 45
