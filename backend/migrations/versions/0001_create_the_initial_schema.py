"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "banned_identities",
        sa.Column("identity_hash", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "fake_profile",
                "harassment",
                "scam",
                "inappropriate_photo",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identity_hash", name=op.f("pk_banned_identities")),
    )
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("delete_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_deletions")),
    )
    op.create_index(
        op.f("ix_file_deletions_delete_at"), "file_deletions", ["delete_at"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active", "unmatched", "blocked", name="matchstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_table(
        "moderation_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "warn",
                "remove_photo",
                "suspend",
                "ban",
                "approve_photo",
                "reject_photo",
                "approve_verification",
                "reject_verification",
                "lift_suspension",
                name="moderationaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_log")),
    )
    op.create_index(op.f("ix_moderation_log_user_id"), "moderation_log", ["user_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "plus_monthly",
                "unlimited_monthly",
                "boosts_1",
                "boosts_5",
                "priority_likes_5",
                "priority_likes_15",
                name="productid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "subscription", "consumable", name="purchasetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("store_transaction_id", sa.Text(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("store_transaction_id", name=op.f("uq_purchases_store_transaction_id")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column(
            "context",
            sa.Enum("profile", "chat", name="reportcontext", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "fake_profile",
                "harassment",
                "scam",
                "inappropriate_photo",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("note_language", sa.Text(), nullable=False),
        sa.Column(
            "evidence", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "warn",
                "remove_photo",
                "suspend",
                "ban",
                name="reportaction",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "queue_rank",
            sa.Integer(),
            sa.Computed("CASE WHEN reason = 'underage' THEN 0 ELSE 1 END", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_decided_at"),
        "reports",
        ["decided_at"],
        unique=False,
        postgresql_where=sa.text("evidence IS NOT NULL"),
    )
    op.create_index(
        "ix_reports_queue", "reports", ["state", "queue_rank", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_reports_reported_id"), "reports", ["reported_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reporter_id_reported_id"),
        "reports",
        ["reporter_id", "reported_id"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "translations",
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.Column("target_language", sa.Text(), nullable=False),
        sa.Column("source_language", sa.Text(), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=False),
        sa.Column("translated_text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "skipped",
                "pending",
                "done",
                "failed",
                name="translationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "subscriber_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("message_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.PrimaryKeyConstraint("source_hash", "target_language", name=op.f("pk_translations")),
    )
    op.create_index(
        op.f("ix_translations_is_urgent_retry_at"),
        "translations",
        ["is_urgent", "retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("identity_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "banned",
                "deleted",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "fake_profile",
                "harassment",
                "scam",
                "inappropriate_photo",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "plus", "unlimited", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tier_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("boost_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("active_start_minute", sa.Integer(), nullable=False),
        sa.Column("active_end_minute", sa.Integer(), nullable=False),
        sa.Column("notify_likes", sa.Boolean(), nullable=False),
        sa.Column("notify_matches", sa.Boolean(), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("quiet_hours_enabled", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("woman", "man", "nonbinary", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("interested_in", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("home_country", sa.Text(), nullable=True),
        sa.Column("interests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "looking_for",
            sa.Enum(
                "relationship",
                "friendship",
                "marriage",
                "not_sure",
                name="lookingfor",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "distance_approach",
            sa.Enum(
                "visit_often",
                "open_to_relocate",
                "take_it_slow",
                name="distanceapproach",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("distance_text", sa.Text(), nullable=False),
        sa.Column("source_language", sa.Text(), nullable=False),
        sa.Column(
            "verification_status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "failed",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("approved_photo_count", sa.Integer(), nullable=False),
        sa.Column(
            "is_unlimited",
            sa.Boolean(),
            sa.Computed("tier = 'unlimited'", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "is_listable",
            sa.Boolean(),
            sa.Computed(
                "status = 'active' AND birth_date IS NOT NULL AND approved_photo_count >= 2",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_discoverable",
            sa.Boolean(),
            sa.Computed(
                "status = 'active' AND birth_date IS NOT NULL AND approved_photo_count >= 2 AND NOT paused",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "rank_score",
            sa.DateTime(),
            sa.Computed(
                "(last_active_at AT TIME ZONE 'UTC') + CASE WHEN verification_status = 'verified' THEN interval '24 hours' ELSE interval '0 hours' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        "ix_users_awaiting_erasure",
        "users",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status = 'deleted' AND erased_at IS NULL"),
    )
    op.create_index(
        op.f("ix_users_boost_until"),
        "users",
        ["boost_until"],
        unique=False,
        postgresql_where=sa.text("boost_until IS NOT NULL"),
    )
    op.create_index(
        "ix_users_feed",
        "users",
        ["home_country", "gender", "is_unlimited", "rank_score", "id", "birth_date"],
        unique=False,
        postgresql_include=["interested_in", "boost_until"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.create_index(
        op.f("ix_users_home_country_gender_birth_date"),
        "users",
        ["home_country", "gender", "birth_date"],
        unique=False,
        postgresql_where=sa.text("is_discoverable"),
    )
    op.create_index(op.f("ix_users_identity_hash"), "users", ["identity_hash"], unique=False)
    op.create_index(
        op.f("ix_users_status_status_changed_at"),
        "users",
        ["status", "status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'active'"),
    )
    op.create_index(
        op.f("ix_users_tier_expires_at"),
        "users",
        ["tier_expires_at"],
        unique=False,
        postgresql_where=sa.text("tier_expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_unlistable",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("NOT is_listable"),
    )
    op.create_table(
        "allowances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("likes_used_today", sa.Integer(), nullable=False),
        sa.Column("likes_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("priority_like_balance", sa.Integer(), nullable=False),
        sa.Column("purchased_boost_balance", sa.Integer(), nullable=False),
        sa.Column("monthly_boost_balance", sa.Integer(), nullable=False),
        sa.Column("monthly_boost_granted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "LEAST(priority_like_balance, purchased_boost_balance, monthly_boost_balance) >= 0",
            name=op.f("ck_allowances_balances_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_allowances_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_allowances")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_push_token"), "auth_sessions", ["push_token"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "boost_activations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("activation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_boost_activations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "activation_id", name=op.f("pk_boost_activations")),
    )
    op.create_table(
        "call_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "accepted",
                "declined",
                "cancelled",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["matches.id"],
            name=op.f("fk_call_proposals_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_proposals")),
    )
    op.create_index(
        op.f("ix_call_proposals_conversation_id"),
        "call_proposals",
        ["conversation_id"],
        unique=False,
    )
    op.create_table(
        "daily_picks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("profile_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_picks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_daily_picks")),
    )
    op.create_table(
        "likes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("comment_language", sa.Text(), nullable=True),
        sa.Column("priority", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "matched", "passed", name="likestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_likes_from_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_likes_to_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_likes")),
        sa.UniqueConstraint(
            "from_user_id", "to_user_id", name=op.f("uq_likes_from_user_id_to_user_id")
        ),
    )
    op.create_index(
        "ix_likes_incoming",
        "likes",
        ["to_user_id", "state", "priority", "created_at", "id"],
        unique=False,
        postgresql_include=["from_user_id"],
    )
    op.create_table(
        "match_participants",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_match_participants_match_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["users.id"],
            name=op.f("fk_match_participants_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_match_participants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_match_participants")),
        sa.UniqueConstraint(
            "user_id", "partner_id", name=op.f("uq_match_participants_user_id_partner_id")
        ),
    )
    op.create_index(
        op.f("ix_match_participants_partner_id"), "match_participants", ["partner_id"], unique=False
    )
    op.create_index(
        op.f("ix_match_participants_user_id_last_activity_at_match_id"),
        "match_participants",
        ["user_id", "last_activity_at", "match_id"],
        unique=False,
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("warning", "photo_removed", name="noticekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "report_reason",
            sa.Enum(
                "fake_profile",
                "harassment",
                "scam",
                "inappropriate_photo",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "too_small",
                "blank",
                "too_narrow",
                "inappropriate",
                "no_face",
                "not_you",
                name="photorejectreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_user_id"), "notices", ["user_id"], unique=False)
    op.create_table(
        "passes",
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_passes_from_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_passes_to_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("from_user_id", "to_user_id", name=op.f("pk_passes")),
    )
    op.create_index(op.f("ix_passes_to_user_id"), "passes", ["to_user_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "moderation",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="photomoderation",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "too_small",
                "blank",
                "too_narrow",
                "inappropriate",
                "no_face",
                "not_you",
                name="photorejectreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_created_at"),
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("moderation = 'pending'"),
    )
    op.create_index(
        op.f("ix_photos_retry_at"),
        "photos",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_photos_user_id"), "photos", ["user_id"], unique=False)
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("countries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("age_min", sa.Integer(), nullable=False),
        sa.Column("age_max", sa.Integer(), nullable=False),
        sa.Column("genders", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_preferences")),
    )
    op.create_table(
        "verification_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("frame_count", sa.Integer(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "pending", "pass", "fail", name="verificationresult", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("score", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_verification_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_attempts")),
    )
    op.create_index(
        op.f("ix_verification_attempts_created_at"),
        "verification_attempts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("result = 'pending'"),
    )
    op.create_index(
        op.f("ix_verification_attempts_retry_at"),
        "verification_attempts",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_verification_attempts_user_id"), "verification_attempts", ["user_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "call_proposed",
                "call_accepted",
                "call_declined",
                "call_cancelled",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "has_payment_details", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("call_proposal_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_proposal_id"],
            ["call_proposals.id"],
            name=op.f("fk_messages_call_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["matches.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_messages_call_proposal_id"), "messages", ["call_proposal_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_messages_call_proposal_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_verification_attempts_user_id"), table_name="verification_attempts")
    op.drop_index(
        op.f("ix_verification_attempts_retry_at"),
        table_name="verification_attempts",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_verification_attempts_created_at"),
        table_name="verification_attempts",
        postgresql_where=sa.text("result = 'pending'"),
    )
    op.drop_table("verification_attempts")
    op.drop_table("preferences")
    op.drop_index(op.f("ix_photos_user_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_retry_at"),
        table_name="photos",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_photos_created_at"),
        table_name="photos",
        postgresql_where=sa.text("moderation = 'pending'"),
    )
    op.drop_table("photos")
    op.drop_index(op.f("ix_passes_to_user_id"), table_name="passes")
    op.drop_table("passes")
    op.drop_index(op.f("ix_notices_user_id"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(
        op.f("ix_match_participants_user_id_last_activity_at_match_id"),
        table_name="match_participants",
    )
    op.drop_index(op.f("ix_match_participants_partner_id"), table_name="match_participants")
    op.drop_table("match_participants")
    op.drop_index("ix_likes_incoming", table_name="likes", postgresql_include=["from_user_id"])
    op.drop_table("likes")
    op.drop_table("daily_picks")
    op.drop_index(op.f("ix_call_proposals_conversation_id"), table_name="call_proposals")
    op.drop_table("call_proposals")
    op.drop_table("boost_activations")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_push_token"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("allowances")
    op.drop_index(
        "ix_users_unlistable", table_name="users", postgresql_where=sa.text("NOT is_listable")
    )
    op.drop_index(
        op.f("ix_users_tier_expires_at"),
        table_name="users",
        postgresql_where=sa.text("tier_expires_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_status_status_changed_at"),
        table_name="users",
        postgresql_where=sa.text("status <> 'active'"),
    )
    op.drop_index(op.f("ix_users_identity_hash"), table_name="users")
    op.drop_index(
        op.f("ix_users_home_country_gender_birth_date"),
        table_name="users",
        postgresql_where=sa.text("is_discoverable"),
    )
    op.drop_index(
        "ix_users_feed",
        table_name="users",
        postgresql_include=["interested_in", "boost_until"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.drop_index(
        op.f("ix_users_boost_until"),
        table_name="users",
        postgresql_where=sa.text("boost_until IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_awaiting_erasure",
        table_name="users",
        postgresql_where=sa.text("status = 'deleted' AND erased_at IS NULL"),
    )
    op.drop_table("users")
    op.drop_index(
        op.f("ix_translations_is_urgent_retry_at"),
        table_name="translations",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_table("translations")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_reports_reporter_id_reported_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_id"), table_name="reports")
    op.drop_index("ix_reports_queue", table_name="reports")
    op.drop_index(
        op.f("ix_reports_decided_at"),
        table_name="reports",
        postgresql_where=sa.text("evidence IS NOT NULL"),
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_moderation_log_user_id"), table_name="moderation_log")
    op.drop_table("moderation_log")
    op.drop_table("matches")
    op.drop_index(op.f("ix_file_deletions_delete_at"), table_name="file_deletions")
    op.drop_table("file_deletions")
    op.drop_table("banned_identities")
