# STUB
def move_stock(*_args: object) -> None:
    pass


def create_stock_state(*_args: object) -> None:
    pass
