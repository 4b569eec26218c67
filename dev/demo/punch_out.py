# STUB
def create_shop_supplier(*_args: object) -> None:
    pass
