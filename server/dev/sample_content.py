"""Sample articles and a sample invitation. They are marked as samples and hold no medical news."""

from datetime import timedelta

from sqlalchemy import select

from app.articles.models import Article
from app.articles.schemas import ArticleContent
from app.articles.service import create_article
from app.clock import get_system_time
from app.database import Database
from app.feedback.schemas import InvitationContent
from app.feedback.surveys import publish_invitation

SAMPLE_NOTE = "\n\n---\n\n*This is a sample article for development. It is not medical advice.*"
DAYS_BETWEEN_ARTICLES = 4

ARTICLES = [
    ArticleContent(
        title="Sample: Getting ready for a clinic visit",
        summary="A few minutes the evening before can help you ask what matters most.",
        category="care",
        body="""\
Clinic days are long, and it is easy to leave with a question still in your pocket. A short \
list helps.

## The evening before

1. Write down your **three most important** questions.
2. Ask your child what *they* would like to ask.
3. Look through your trackers for anything that has changed.

> It is fine to say: "Could you explain that again?"

## What to bring

- The current list of medicines
- Letters from other appointments
- Snacks, a charger and something to do

[Parent Project Muscular Dystrophy](https://www.parentprojectmd.org) publishes care guides \
for families.""",
    ),
    ArticleContent(
        title="Sample: Keep your recovery phrase safe",
        summary="Your 24 words are the only way to open your data on a new phone.",
        category="app",
        body="""\
Your health data is locked before it leaves your phone. Nobody at Alongside can open it, so \
nobody at Alongside can reset the lock for you.

## Where to keep it

| Place | Good idea? |
| --- | --- |
| On paper, with your documents | Yes |
| In a password manager | Yes |
| In a chat message | No |

We will **never** ask you for these words.""",
    ),
    ArticleContent(
        title="Sample: Questions to ask about a research headline",
        summary="Who took part, what was measured, and who paid for it?",
        category="research",
        body="""\
This sample reports no study. It lists questions that you could take to your care team.

## About the study

- Was it done in people, or in a laboratory?
- How many took part, and for how long?
- What was it compared with?

## About the report

- Does it link to the published study?
- Who paid for the work?""",
    ),
    ArticleContent(
        title="Sample: Planning a day out",
        summary="One phone call ahead can answer most questions about access.",
        category="dailyLife",
        body="""\
"Accessible" means different things in different places, so ask for details.

## Worth asking

- Is there a step-free way in, and is it the main one?
- How wide is the lift?
- Is there somewhere to charge a wheelchair?
- Does a companion go free?""",
    ),
    ArticleContent(
        title="Sample: Saying hello on the wall",
        summary="Share as much or as little as you like. Reading along is welcome too.",
        category="community",
        body="""\
Every member can read what you post on the wall, so leave out anything that you would not tell \
a room full of other families.

## Ideas for a first post

- A question that has been on your mind
- Something small that made this week easier""",
    ),
]

INVITATION = InvitationContent.model_validate(
    {
        "title": "Sample: How do you use reminders?",
        "description": "A sample invitation for development. Its link leads to no real survey.",
        "url": "https://example.org/survey",
    }
)


async def seed_sample_content(database_url: str) -> None:
    """Publish the samples, unless the database already has an article."""
    database = Database(database_url)
    now = get_system_time()
    async with database.open_transaction() as session:
        if await session.scalar(select(Article.id).limit(1)) is None:
            for index, article in enumerate(ARTICLES):
                content = article.model_copy(update={"body": article.body + SAMPLE_NOTE})
                published_at = now - timedelta(days=1 + index * DAYS_BETWEEN_ARTICLES)
                await create_article(session, content, is_published=True, now=published_at)
            await publish_invitation(session, INVITATION, now)
    await database.engine.dispose()
