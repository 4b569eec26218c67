# STUB
def receive_due_orders(*_args: object) -> None:
    pass
