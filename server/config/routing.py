from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import re_path

from crewmark.notifications.consumers import EventConsumer

# No origin check is needed: the socket is authenticated by a token, never by a cookie.
websocket_router = URLRouter(
    [
        re_path(r"^(?:api/v1/)?ws/events$", EventConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
)
