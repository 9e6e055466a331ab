from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.members import create_member


def build_post(**overrides):
    return {"id": str(uuid4()), "text": "Hello", "isQuestion": False, "imageIds": [], **overrides}


def build_image_file(size=(40, 20), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def send_image(member, content, image_id=None):
    path = f"/images/{image_id or uuid4()}"
    return await member.send_request("PUT", path, files={"file": ("photo.jpg", content)})


async def upload_image(member, content=None):
    response = await send_image(member, content or build_image_file())
    return response.raise_for_status().json()["id"]


async def create_post(member, **overrides):
    response = await member.send_request("POST", "/posts", json=build_post(**overrides))
    return response.raise_for_status().json()


async def send_reply(member, post, text="Thanks", reply_id=None):
    body = {"id": reply_id or str(uuid4()), "text": text}
    return await member.send_request("POST", f"/posts/{post['id']}/replies", json=body)


async def create_reply(member, post, text="Thanks"):
    return (await send_reply(member, post, text)).raise_for_status().json()


async def list_feed(member, **params):
    return (await member.fetch_json("/posts", **params))["posts"]


async def list_replies(member, post):
    return (await member.fetch_json(f"/posts/{post['id']}/replies"))["posts"]


async def report_post(member, post, reason="spam", note=""):
    body = {"reason": reason, "note": note}
    response = await member.send_request("POST", f"/posts/{post['id']}/report", json=body)
    response.raise_for_status()


async def report_from_new_accounts(app, post, account_count=3):
    reporters = [await create_member(app) for _ in range(account_count)]
    for reporter in reporters:
        await report_post(reporter, post)
    return reporters
