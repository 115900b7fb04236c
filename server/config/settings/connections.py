"""Builds connection settings from the addresses that each environment supplies."""

from typing import Any


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # redis-py's default socket timeout disconnects idle consumers, and its pool holds only 100.
    host = {"address": redis_url, "socket_timeout": 15, "max_connections": 5000}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host]},
        }
    }
