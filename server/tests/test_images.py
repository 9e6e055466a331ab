import subprocess
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.posts.jobs import JOBS
from app.scheduler import run_job
from tests.helpers import get_error
from tests.members import create_member
from tests.posts import (
    build_image_file,
    build_post,
    create_post,
    create_reply,
    report_from_new_accounts,
    report_post,
    send_image,
    upload_image,
)


async def publish_image(member, content=None):
    image_id = await upload_image(member, content)
    await create_post(member, imageIds=[image_id])
    return image_id


async def request_image(member, image_id, size="full"):
    return await member.send_request("GET", f"/images/{image_id}", {"size": size})


async def download_image(member, image_id, size="full"):
    response = await request_image(member, image_id, size)
    return Image.open(BytesIO(response.raise_for_status().content))


def list_stored_ids(settings):
    return {path.stem for path in settings.image_directory.iterdir()}


async def run_jobs(context):
    for job in JOBS:
        await run_job(context, job)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_gps_tags_and_comments_are_removed(author, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    original = build_image_file(exif=exif, comment="At home", xmp=b"<gps/>")
    assert Image.open(BytesIO(original)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    image = await download_image(author, await publish_image(author, original), size)

    assert [name for name, _content in image.applist] == ["APP0"]


async def test_orientation_is_applied_to_the_pixels(author):
    source = Image.new("RGB", (40, 20), "white")
    source.paste("black", (0, 0, 20, 20))
    exif, output = Image.Exif(), BytesIO()
    exif[ExifTags.Base.Orientation] = 6
    source.save(output, "JPEG", exif=exif)

    image = await download_image(author, await publish_image(author, output.getvalue()))

    assert image.size == (20, 40)
    assert image.getpixel((10, 5))[0] < 50 < image.getpixel((10, 35))[0]


async def test_large_image_is_scaled_and_has_a_thumbnail(author):
    image_id = await publish_image(author, build_image_file((4000, 3000)))

    assert (await download_image(author, image_id)).size == (1600, 1200)
    assert (await download_image(author, image_id, "thumbnail")).size == (800, 600)


async def test_transparent_png_becomes_a_jpeg_on_white(author):
    content = build_image_file(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = await download_image(author, await publish_image(author, content))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_image_file((400, 400))[:900], build_image_file(image_format="TIFF")],
    ids=["empty", "document", "truncated", "unsupported"],
)
async def test_file_that_is_not_an_image_is_refused(author, content):
    assert get_error(await send_image(author, content)) == (422, "invalid_image")


async def test_image_past_pillows_own_pixel_limit_is_refused(author):
    content = build_image_file((14_000, 14_000), "PNG", mode="1", color=0)

    assert get_error(await send_image(author, content)) == (413, "image_too_large")


async def test_images_keep_the_order_of_the_post(author):
    image_ids = [await upload_image(author) for _ in range(4)][::-1]

    post = await create_post(author, text="", imageIds=image_ids)

    assert [image["id"] for image in post["images"]] == image_ids


async def test_another_members_image_cannot_be_replaced(app, author):
    image_id = await publish_image(author)

    response = await send_image(await create_member(app), build_image_file(), image_id)

    assert get_error(response) == (409, "id_conflict")


async def test_another_members_upload_cannot_be_attached(app, author):
    body = build_post(imageIds=[await upload_image(author)])

    response = await (await create_member(app)).send_request("POST", "/posts", json=body)

    assert get_error(response) == (422, "invalid_request")


async def test_image_needs_a_token(author, client):
    params = {"size": "full", "profileId": author.profile_id}

    response = await client.get(f"/images/{await publish_image(author)}", params=params)

    assert response.status_code == 401


async def test_image_of_a_hidden_post_is_not_served(app, author):
    image_id = await upload_image(author)

    [reporter, *_] = await report_from_new_accounts(
        app, await create_post(author, imageIds=[image_id])
    )

    assert (await request_image(reporter, image_id)).status_code == 404


async def test_database_dump_holds_no_readable_text(app, author, database_url):
    post = await create_post(author, text="readable-marker post")
    await create_reply(author, post, "readable-marker reply")
    await report_post(await create_member(app), post, note="readable-marker note")

    dump = subprocess.check_output(["pg_dump", "--data-only", database_url], text=True)  # noqa: ASYNC221

    assert post["id"] in dump
    assert "readable-marker" not in dump
    assert b"readable-marker".hex() not in dump


async def test_image_directory_holds_no_readable_picture(author, settings):
    await publish_image(author)

    contents = [path.read_bytes() for path in settings.image_directory.iterdir()]

    assert [b"JFIF" in content for content in contents] == [False, False]


async def test_jobs_delete_the_files_of_a_member_who_left(app, author, context, settings):
    kept_id = await publish_image(await create_member(app))
    await publish_image(author)
    await author.leave_community()

    await run_jobs(context)

    assert list_stored_ids(settings) == {kept_id}


async def test_jobs_delete_an_upload_that_stayed_unused_for_a_day(author, context, clock, settings):
    used_id, unused_id = await publish_image(author), await upload_image(author)
    clock.advance_time(days=1, seconds=-1)
    await run_jobs(context)
    assert list_stored_ids(settings) == {used_id, unused_id}

    clock.advance_time(seconds=1)
    await run_jobs(context)

    assert list_stored_ids(settings) == {used_id}
