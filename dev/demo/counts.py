# STUB
def count_stock(*_args: object) -> None:
    pass


def create_open_counts(*_args: object) -> None:
    pass
