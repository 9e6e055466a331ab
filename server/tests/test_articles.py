from uuid import uuid4

import pytest
from markupsafe import Markup

from app.admin.markdown import render_markdown
from tests.staff import ARTICLE_FORM, create_article


async def list_articles(client):
    return (await client.get("/articles")).raise_for_status().json()["articles"]


async def list_bodies(client, *article_ids):
    response = await client.get("/articles/bodies", params={"ids": article_ids})
    return response.raise_for_status().json()["bodies"]


async def save_article(editor, article_id, **fields):
    form = ARTICLE_FORM | {"intent": "publish", "revision": 1} | fields
    return await editor.submit_form(f"/admin/articles/{article_id}", **form)


async def test_members_get_published_articles_newest_first(editor, family, clock):
    await create_article(editor, title="Older")
    clock.advance_time(seconds=1)
    await create_article(editor, title="Newer")

    assert [article["title"] for article in await list_articles(family)] == ["Newer", "Older"]


@pytest.mark.parametrize("path", ["/articles", f"/articles/bodies?ids={uuid4()}"])
async def test_articles_need_a_members_token(editor, path):
    assert (await editor.get(path)).status_code == 401


async def test_members_cannot_read_a_draft(editor, family):
    article_id = await create_article(editor, intent="draft")

    assert await list_articles(family) == []
    assert await list_bodies(family, article_id) == []


async def test_an_edit_reaches_members_with_a_new_revision(editor, family):
    article_id = await create_article(editor)

    await save_article(editor, article_id, body="New\r\ntext")

    assert await list_bodies(family, article_id) == [
        {"id": article_id, "revision": 2, "body": "New\ntext"}
    ]


async def test_unpublishing_removes_the_article_from_the_list(editor, family):
    article_id = await create_article(editor)

    await save_article(editor, article_id, intent="draft")

    assert await list_articles(family) == []


async def test_publishing_again_keeps_the_first_date(editor, family, clock):
    article_id = await create_article(editor)
    [original] = await list_articles(family)
    await save_article(editor, article_id, intent="draft")
    clock.advance_time(minutes=5)

    await save_article(editor, article_id, revision=2)

    assert await list_articles(family) == [original | {"revision": 3}]


async def test_a_save_over_another_editors_keeps_both_texts(editor, family):
    article_id = await create_article(editor)
    await save_article(editor, article_id, body="Theirs")

    response = await save_article(editor, article_id, body="Mine")

    assert "Someone else saved this article" in response.text
    assert ">Mine</textarea>" in response.text
    assert [item["body"] for item in await list_bodies(family, article_id)] == ["Theirs"]


async def test_a_preview_renders_markdown_and_saves_nothing(editor):
    form = ARTICLE_FORM | {"intent": "preview", "body": "**Bold**"}

    response = await editor.submit_form("/admin/articles/new", **form)

    assert "<strong>Bold</strong>" in response.text
    assert "not saved yet" in response.text
    assert "No articles yet" in await editor.read_page("/admin/articles")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": " "}, "Please fill this in."),
        ({"body": "a" * 20_001}, "Use 20,000 characters or fewer."),
        ({"body": "a\x00"}, "This was not accepted."),
    ],
)
async def test_an_invalid_article_shows_the_cause_and_keeps_the_form(
    editor, fields, expected_message
):
    form = ARTICLE_FORM | {"intent": "publish"} | fields

    response = await editor.submit_form("/admin/articles/new", **form)

    assert response.status_code == 422
    assert expected_message in response.text
    assert ">Summary</textarea>" in response.text


async def test_a_draft_can_be_deleted(editor):
    article_id = await create_article(editor, intent="draft")

    await editor.submit_form(f"/admin/articles/{article_id}/delete")

    assert (await editor.get(f"/admin/articles/{article_id}")).status_code == 404


async def test_a_published_article_cannot_be_deleted(editor):
    article_id = await create_article(editor)

    response = await editor.submit_form(f"/admin/articles/{article_id}/delete")

    assert response.status_code == 409


async def test_the_second_page_holds_the_oldest_article(editor, clock):
    for index in range(51):
        await create_article(editor, title=f"Article {index}.")
        clock.advance_time(seconds=1)

    first_page = await editor.read_page("/admin/articles")

    assert first_page.count('class="list-row"') == 50
    assert "Article 0." not in first_page
    assert 'href="?page=2"' in first_page
    assert "Article 0." in await editor.read_page("/admin/articles?page=2")


async def test_the_log_names_the_editor_and_the_action(editor):
    await save_article(editor, await create_article(editor), intent="draft")

    log = await editor.read_page("/admin/log")

    assert log.index("Article unpublished") < log.index("Article published")
    assert "editor@example.org · 15 Mar 2027, 12:00 UTC" in Markup(log).striptags()


@pytest.mark.parametrize(
    "source",
    ["<img src=x>", "[a](javascript:void(0))", "[a](http://example.org)", "![a](//example.org/a)"],
)
def test_markdown_shows_html_images_and_insecure_links_as_text(source):
    assert render_markdown(source).count("<") == "<p></p>".count("<")


def test_markdown_links_to_https():
    assert '<a href="https://example.org">' in render_markdown("[a](https://example.org)")
