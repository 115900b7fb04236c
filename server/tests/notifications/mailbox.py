"""The handler of the local SMTP server that the `mailbox` fixture runs."""

from email import message_from_bytes, policy

from aiosmtpd.smtp import AuthResult

REFUSED_USERNAME = "unknown"
REFUSED_ADDRESS = "unknown@example.com"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.credentials = None

    def authenticate_client(self, server, session, envelope, mechanism, credentials):
        self.credentials = (credentials.login.decode(), credentials.password.decode())
        return AuthResult(success=credentials.login.decode() != REFUSED_USERNAME, handled=False)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return "550 No such mailbox"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
