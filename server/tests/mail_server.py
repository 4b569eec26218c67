import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from purser.notifications.outbox import deliver_due_emails


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class MailServer:
    """A real SMTP server that keeps what it receives. While `is_down`, it refuses every message."""

    def __init__(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self.reset()

    def reset(self):
        self.messages = []
        self.is_down = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_down:
            return "421 Service not available"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def deliver_outbox(self):
        """Do what the worker does on a sweep."""
        # The worker module reads the settings on import, which the fixtures set first.
        from purser.worker import EMAIL_KINDS

        deliver_due_emails(EMAIL_KINDS)


def get_text(message):
    return message.get_body(["plain"]).get_content()
