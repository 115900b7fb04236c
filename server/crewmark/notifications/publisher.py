"""Sends to the channel layer from a background thread, so that no request waits for Redis."""

import asyncio
import logging
import time
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2
# Bounds the backlog while Redis is frozen. Apps refetch when they reconnect.
MAX_QUEUE_SECONDS = 10

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")
# The channel layer pools connections per event loop, so one loop reuses one connection.
_runner = asyncio.Runner()


def publish_message(group: str, message: dict[str, Any]) -> None:
    """Queue `message` for the consumers in `group`. Delivery is in order and at most once."""
    _executor.submit(_send_queued_message, group, message, time.monotonic())


def _send_queued_message(group: str, message: dict[str, Any], queued_at: float) -> None:
    if time.monotonic() - queued_at > MAX_QUEUE_SECONDS:
        return
    try:
        sending = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
        _runner.run(asyncio.wait_for(sending, SEND_TIMEOUT_SECONDS))
    except (RedisError, TimeoutError) as error:
        logger.warning("message to group=%s was dropped: %r", group, error)
    except Exception:
        # The executor would discard it silently.
        logger.exception("message to group=%s could not be sent", group)
