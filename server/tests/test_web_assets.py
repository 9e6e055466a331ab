import re


async def test_every_asset_of_the_stylesheet_is_served_locally(client):
    stylesheet = (await client.get("/static/site.css")).text

    paths = re.findall(r"url\((.+?)\)", stylesheet)
    status_codes = {(await client.get(f"/static/{path}")).status_code for path in paths}

    assert status_codes == {200}
