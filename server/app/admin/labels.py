"""The console's text for stored values and for the outcome of an action."""

from typing import Literal

from app.articles.schemas import ArticleCategory
from app.feedback.schemas import FeedbackTopic
from app.moderation.schemas import ReportReason

type ActionName = Literal[
    "draft_saved",
    "draft_deleted",
    "article_published",
    "article_updated",
    "article_unpublished",
    "feedback_handled",
    "feedback_reopened",
    "invitation_published",
    "invitation_closed",
    "post_hidden",
    "post_restored",
    "chat_report_closed",
    "account_suspended",
    "suspension_lifted",
]

ACTION_LABELS: dict[ActionName, str] = {
    "draft_saved": "Draft saved",
    "draft_deleted": "Draft deleted",
    "article_published": "Article published",
    "article_updated": "Article updated",
    "article_unpublished": "Article unpublished",
    "feedback_handled": "Feedback marked as handled",
    "feedback_reopened": "Feedback reopened",
    "invitation_published": "Invitation published",
    "invitation_closed": "Invitation closed",
    "post_hidden": "Hidden from the wall",
    "post_restored": "Restored to the wall",
    "chat_report_closed": "Chat report closed",
    "account_suspended": "Account suspended from the community",
    "suspension_lifted": "Suspension lifted",
}

CATEGORY_LABELS: dict[ArticleCategory, str] = {
    "research": "Research",
    "care": "Care",
    "dailyLife": "Daily life",
    "community": "Community",
    "app": "App",
}

TOPIC_LABELS: dict[FeedbackTopic, str] = {
    "idea": "An idea",
    "problem": "A problem",
    "accessibility": "Ease of use",
    "articles": "Articles",
    "other": "Something else",
}

REASON_LABELS: dict[ReportReason, str] = {
    "harassment": "Unkind or abusive",
    "harmful_advice": "Harmful medical advice",
    "privacy": "Shares private details",
    "spam": "Spam or advertising",
    "other": "Something else",
}
