# STUB
def create_supplier_activity(*_args: object) -> None:
    pass
