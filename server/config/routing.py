from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import re_path

from crewmark.notifications.consumers import EventConsumer

# No origin check is needed: the socket is authenticated by a token, never by a cookie.
CONSUMERS = {r"^(?:api/v1/)?ws/events$": EventConsumer.as_asgi(), "": WebsocketDenier.as_asgi()}

websocket_router = URLRouter(
    # Django's stubs allow only HTTP views in `re_path`.
    [re_path(pattern, consumer) for pattern, consumer in CONSUMERS.items()]  # type: ignore[arg-type, misc]
)
