"""Photos for the demo's punches: a real portrait where a face is matched, else a drawn avatar."""

import secrets
from functools import cache
from random import Random

from django.conf import settings
from PIL import Image, ImageDraw, ImageFilter

from crewmark.common.photos import Photo, decode_photo

PORTRAIT_DIRECTORY = settings.BASE_DIR.parent / "dev" / "portraits"
# Lowers the portrait's face score into the range that is flagged for review.
BLUR_RADIUS_PX = 5

BACKGROUND_COLORS = ["#b9cbd6", "#c9c5b8", "#a9bfb0", "#d3c3b0", "#aeb6c4"]
SKIN_COLORS = ["#f0c8a4", "#dba97d", "#c08a5c", "#9a6540", "#70452a"]
HELMET_COLORS = ["#f6c915", "#f4f4f0", "#2f74c9", "#ef7d22"]
SHIRT_COLORS = ["#2b3a55", "#4a4f54", "#6b2f34", "#2f5a4a"]
VEST_COLORS = ["#ff7a1a", "#cbe62e"]
FEATURE_COLOR = "#2a1c14"


def read_portrait(pose: str) -> Photo:
    return decode_photo((PORTRAIT_DIRECTORY / f"astronaut-{pose}.jpg").read_bytes())


def build_face_photo(*, is_blurred: bool) -> Photo:
    blur = ImageFilter.GaussianBlur(BLUR_RADIUS_PX if is_blurred else 0)
    return _build_unique_photo(read_portrait("probe").image.filter(blur))


def build_selfie(username: str) -> Photo:
    return _build_unique_photo(_draw_avatar(username))


def _build_unique_photo(image: Image.Image) -> Photo:
    # A repeated digest would flag the punch as duplicate_photo.
    return Photo(image=image, sha256=secrets.token_hex(32))


@cache
def _draw_avatar(username: str) -> Image.Image:
    random = Random(username)
    skin_color, helmet_color = random.choice(SKIN_COLORS), random.choice(HELMET_COLORS)
    image = Image.new("RGB", (960, 1280), random.choice(BACKGROUND_COLORS))
    draw = ImageDraw.Draw(image)
    draw.ellipse((40, 900, 920, 1700), random.choice(VEST_COLORS))
    draw.polygon([(330, 924), (630, 924), (480, 1280)], random.choice(SHIRT_COLORS))
    draw.rounded_rectangle((395, 760, 565, 1000), 80, skin_color)
    draw.ellipse((280, 380, 680, 870), skin_color)
    draw.pieslice((262, 310, 698, 740), 180, 360, helmet_color)
    draw.rounded_rectangle((230, 505, 730, 550), 22, helmet_color)
    for eye_x in (400, 560):
        draw.circle((eye_x, 630), 18, FEATURE_COLOR)
    draw.arc((400, 680, 560, 780), 30, 150, FEATURE_COLOR, 12)
    # Drawn at twice its size, because ImageDraw does not antialias.
    return image.reduce(2)
