class ConsoleMailer:
    """Prints each message instead of sending it, and keeps the latest one per recipient."""

    def __init__(self) -> None:
        self.latest_bodies: dict[str, str] = {}

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.latest_bodies[recipient] = body
        print(f"[mail to {recipient}] {body.splitlines()[0]}", flush=True)
