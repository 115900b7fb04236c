import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests
from django.conf import settings

from crewmark.accounts.tokens import issue_tokens
from crewmark.common.camel_case import camelize_keys
from tests.production.support import PROCESS_TIMEOUT_SECONDS, build_production_environment
from tests.support import build_punch_fields

MEMORY_CAP_MB = 250


@dataclass
class WebServer:
    port: int
    log_path: Path
    media_root: Path

    def post(self, path, token="", **options):
        with requests.Session() as session:
            session.trust_env = False
            session.headers = {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}
            url = f"http://127.0.0.1:{self.port}/api/v1{path}"
            return session.post(url, timeout=PROCESS_TIMEOUT_SECONDS, **options)

    def post_selfie(self, user, content, **overrides):
        fields = camelize_keys(build_punch_fields(user, method="selfie", **overrides))
        token = issue_tokens(user).token
        return self.post("/punches", token, data=fields, files={"photo": content})


@contextmanager
def run_web_server(directory):
    """Run gunicorn at the most verbose log level, with its heap limited to MEMORY_CAP_MB."""
    # OpenBLAS reserves memory per core, which would make the cap depend on the machine.
    overrides = {"LOG_LEVEL": "DEBUG", "OPENBLAS_NUM_THREADS": "1"}
    environment = build_production_environment(directory) | overrides
    log_path = directory / "server.log"
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            f'ulimit -d {MEMORY_CAP_MB * 1024} && exec "{sys.executable}" -m gunicorn config.wsgi '
            f"--bind fd://{listener.fileno()} --no-control-socket --log-level debug",
            shell=True,
            cwd=settings.BASE_DIR,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield WebServer(port, log_path, Path(environment["MEDIA_ROOT"]))
    finally:
        process.terminate()
        process.wait(PROCESS_TIMEOUT_SECONDS)
