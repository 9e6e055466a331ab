from markdown_it import MarkdownIt
from markupsafe import Markup


class ArticleParser(MarkdownIt):
    """The dialect of the app's reader: no HTML, no images, and only `https:` links."""

    def __init__(self) -> None:
        super().__init__("js-default", {"html": False})
        self.disable("image")

    def validateLink(self, url: str) -> bool:  # noqa: N802  The library's name.
        return url.lower().startswith("https://")


def render_markdown(source: str) -> Markup:
    return Markup(ArticleParser().render(source))
