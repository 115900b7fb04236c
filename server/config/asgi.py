import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")


def create_application() -> ProtocolTypeRouter:
    http_application = get_asgi_application()
    # The consumer imports models, which the call above has just made available.
    from config.routing import websocket_router

    return ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})


application = create_application()
