"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from houma.database import Cube

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_sign_in_codes_phone"), "sign_in_codes", ["phone"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum("customer", "restaurant", "courier", "admin", name="user_role")
            ),
            nullable=False,
        ),
        sa.Column("language", sa.Enum("fr", "ar", "en", name="language"), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("phone ~ '^\\+212[67][0-9]{8}$'", name=op.f("ck_users_phone_format")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_name_search_vector"),
        "users",
        ["name_search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_users_roles"), "users", ["roles"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.Column("delivery_fee_mad", sa.Integer(), nullable=False),
        sa.CheckConstraint("delivery_fee_mad BETWEEN 0 AND 50", name=op.f("ck_zones_fee_range")),
        sa.CheckConstraint("radius_km BETWEEN 1 AND 15", name=op.f("ck_zones_radius_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_index(
        "uq_addresses_default", "addresses", ["user_id"], unique=True, postgresql_where="is_default"
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_model", sa.Text(), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "CASE WHEN lat IS NOT NULL THEN cube(ARRAY[6371.0088 * cos(radians(lat)) * cos(radians(lng)), 6371.0088 * cos(radians(lat)) * sin(radians(lng)), 6371.0088 * sin(radians(lat))]) END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("zone_id", sa.Uuid(), nullable=True),
        sa.Column(
            "verification",
            sa.Enum("pending", "verified", "rejected", name="verification"),
            nullable=False,
        ),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consecutive_timeout_count", sa.Integer(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dated_schedules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "weekly_open_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False
        ),
        sa.Column(
            "dated_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False
        ),
        sa.Column(
            "dated_open_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False
        ),
        sa.Column("pickup_enabled", sa.Boolean(), nullable=False),
        sa.Column("self_delivery_enabled", sa.Boolean(), nullable=False),
        sa.Column("min_order_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("avg_prep_min", sa.Integer(), nullable=False),
        sa.Column("menu_version", sa.Integer(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("category_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.Column("pair_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.CheckConstraint(
            "verification <> 'verified' OR zone_id IS NOT NULL",
            name=op.f("ck_restaurants_verified_zone"),
        ),
        sa.CheckConstraint(
            "avg_prep_min BETWEEN 5 AND 120", name=op.f("ck_restaurants_prep_range")
        ),
        sa.CheckConstraint("min_order_mad >= 0", name=op.f("ck_restaurants_min_order_range")),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_restaurants_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
    )
    op.create_index(
        "ix_restaurants_listed_position",
        "restaurants",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_where="verification = 'verified' AND is_open AND NOT is_suspended",
    )
    op.create_index(
        op.f("ix_restaurants_name_search_vector"),
        "restaurants",
        ["name_search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_restaurants_pair_vector"),
        "restaurants",
        ["pair_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_restaurants_pending",
        "restaurants",
        ["applied_at", "id"],
        unique=False,
        postgresql_where="verification = 'pending'",
    )
    op.create_index(op.f("ix_restaurants_phone"), "restaurants", ["phone"], unique=False)
    op.create_index(
        op.f("ix_restaurants_search_vector"),
        "restaurants",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_restaurants_zone_id_applied_at_id"),
        "restaurants",
        ["zone_id", "applied_at", "id"],
        unique=False,
    )
    op.create_table(
        "menu_categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_categories_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_categories")),
    )
    op.create_index(
        op.f("ix_menu_categories_restaurant_id"), "menu_categories", ["restaurant_id"], unique=False
    )
    op.create_table(
        "order_counters",
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_order_counters_restaurant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("restaurant_id", name=op.f("pk_order_counters")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("mode", sa.Enum("delivery", "pickup", name="ordermode"), nullable=False),
        sa.Column(
            "address_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("distance_km", sa.Double(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtotal_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("delivery_fee_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("total_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cash_change_for_mad", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "placed",
                "accepted",
                "preparing",
                "ready",
                "picked_up",
                "delivered",
                "collected",
                "rejected",
                "cancelled",
                name="orderstatus",
            ),
            nullable=False,
        ),
        sa.Column("status_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("prep_min", sa.Integer(), nullable=True),
        sa.Column(
            "reason_code",
            sa.Enum(
                "item_sold_out",
                "too_busy",
                "closing",
                "no_courier",
                "not_collected",
                "customer_absent",
                "customer_refused",
                "accept_timeout",
                "other",
                name="reasoncode",
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("customer", "restaurant", "driver", "admin", "system", name="actor"),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accept_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_sms_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("late_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "dispatch", sa.Enum("platform", "self", "none", name="dispatchmode"), nullable=False
        ),
        sa.Column("dispatch_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispatch_round", sa.Integer(), nullable=False),
        sa.Column("no_courier_alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_alert_dismissed", sa.Boolean(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_courier_offline", sa.Boolean(), nullable=False),
        sa.Column("courier_lat", sa.Double(), nullable=True),
        sa.Column("courier_lng", sa.Double(), nullable=True),
        sa.Column("courier_heading", sa.Double(), nullable=True),
        sa.Column("courier_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("courier_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(completed_at IS NOT NULL) = (status IN ('delivered', 'collected', 'rejected', 'cancelled'))",
            name=op.f("ck_orders_completion"),
        ),
        sa.CheckConstraint(
            "mode = 'delivery' OR delivery_fee_mad = 0", name=op.f("ck_orders_pickup_fee")
        ),
        sa.CheckConstraint("cash_change_for_mad >= total_mad", name=op.f("ck_orders_cash_change")),
        sa.CheckConstraint(
            "total_mad = subtotal_mad + delivery_fee_mad", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(
            ["courier_id"], ["users.id"], name=op.f("fk_orders_courier_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_orders_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "customer_id", "idempotency_key", name=op.f("uq_orders_customer_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_orders_active_customer",
        "orders",
        ["customer_id"],
        unique=False,
        postgresql_where="completed_at IS NULL",
    )
    op.create_index(
        op.f("ix_orders_completed_at"),
        "orders",
        ["completed_at"],
        unique=False,
        postgresql_include=["status", "total_mad"],
    )
    op.create_index(
        "ix_orders_courier_cash",
        "orders",
        ["courier_id", "restaurant_id"],
        unique=False,
        postgresql_include=["completed_at", "subtotal_mad", "delivery_fee_mad"],
        postgresql_where="status = 'delivered' AND dispatch = 'platform'",
    )
    op.create_index(
        op.f("ix_orders_courier_id_completed_at_id"),
        "orders",
        ["courier_id", "completed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"),
        "orders",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_dispatch_due_at"),
        "orders",
        ["dispatch_due_at"],
        unique=False,
        postgresql_where="dispatch_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_orders_owner_sms_due_at"),
        "orders",
        ["owner_sms_due_at"],
        unique=False,
        postgresql_where="owner_sms_due_at IS NOT NULL",
    )
    op.create_index(
        "ix_orders_placed",
        "orders",
        ["accept_deadline_at"],
        unique=False,
        postgresql_where="status = 'placed'",
    )
    op.create_index(
        "ix_orders_restaurant_cash",
        "orders",
        ["restaurant_id", "courier_id"],
        unique=False,
        postgresql_include=["completed_at", "subtotal_mad", "delivery_fee_mad"],
        postgresql_where="status = 'delivered' AND dispatch = 'platform'",
    )
    op.create_index(
        op.f("ix_orders_restaurant_id_completed_at_id"),
        "orders",
        ["restaurant_id", "completed_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_photos_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_expires_at"),
        "photos",
        ["expires_at"],
        unique=False,
        postgresql_where="expires_at IS NOT NULL",
    )
    op.create_index(op.f("ix_photos_restaurant_id"), "photos", ["restaurant_id"], unique=False)
    op.create_table(
        "rendered_menus",
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_rendered_menus_restaurant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("restaurant_id", name=op.f("pk_rendered_menus")),
    )
    op.create_table(
        "restaurant_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("owner", "staff", name="memberrole"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_restaurant_invitations_restaurant_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurant_invitations")),
        sa.UniqueConstraint(
            "phone", "restaurant_id", name=op.f("uq_restaurant_invitations_phone_restaurant_id")
        ),
    )
    op.create_index(
        op.f("ix_restaurant_invitations_restaurant_id"),
        "restaurant_invitations",
        ["restaurant_id"],
        unique=False,
    )
    op.create_table(
        "restaurant_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "staff", name="memberrole"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_restaurant_members_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_restaurant_members_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_restaurant_members")),
    )
    op.create_index(
        op.f("ix_restaurant_members_restaurant_id"),
        "restaurant_members",
        ["restaurant_id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "restaurant_approved",
                "restaurant_rejected",
                "restaurant_suspended",
                "restaurant_restored",
                "restaurant_pin_moved",
                "restaurant_zone_changed",
                "courier_approved",
                "courier_rejected",
                "courier_suspended",
                "courier_restored",
                "user_banned",
                "user_unbanned",
                "zone_created",
                "zone_updated",
                "zone_deleted",
                "order_cancelled",
                "order_delivery_confirmed",
                "order_reassigned",
                "cash_adjusted",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("zone_name", sa.Text(), nullable=True),
        sa.Column("amount_mad", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_audit_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_audit_entries_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_admin_id"), "audit_entries", ["admin_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_order_id"), "audit_entries", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_restaurant_id"), "audit_entries", ["restaurant_id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "cash_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("payment", "refund", "adjustment", name="paymentkind"), nullable=False
        ),
        sa.Column("amount_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "CASE kind WHEN 'payment' THEN amount_mad >= 0 WHEN 'refund' THEN amount_mad < 0 ELSE amount_mad <> 0 END",
            name=op.f("ck_cash_payments_amount_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["courier_id"],
            ["users.id"],
            name=op.f("fk_cash_payments_courier_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_cash_payments_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"],
            ["users.id"],
            name=op.f("fk_cash_payments_recorded_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_cash_payments_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_payments")),
        sa.UniqueConstraint(
            "courier_id",
            "restaurant_id",
            "idempotency_key",
            name=op.f("uq_cash_payments_courier_id_restaurant_id_idempotency_key"),
        ),
        sa.UniqueConstraint(
            "order_id", "courier_id", name=op.f("uq_cash_payments_order_id_courier_id")
        ),
    )
    op.create_index(
        op.f("ix_cash_payments_courier_id_restaurant_id_created_at"),
        "cash_payments",
        ["courier_id", "restaurant_id", "created_at"],
        unique=False,
        postgresql_include=["amount_mad"],
    )
    op.create_index(
        op.f("ix_cash_payments_recorded_by_id"), "cash_payments", ["recorded_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_cash_payments_restaurant_id_courier_id_created_at"),
        "cash_payments",
        ["restaurant_id", "courier_id", "created_at"],
        unique=False,
        postgresql_include=["amount_mad"],
    )
    op.create_table(
        "couriers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle_type", sa.Enum("bicycle", "moped", "car", name="vehicletype"), nullable=False
        ),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column(
            "verification",
            sa.Enum("pending", "verified", "rejected", name="verification"),
            nullable=False,
        ),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column(
            "offline_reason",
            sa.Enum("offers_expired", "position_stale", "suspended", name="offlinereason"),
            nullable=True,
        ),
        sa.Column("consecutive_expiry_count", sa.Integer(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "CASE WHEN last_lat IS NOT NULL THEN cube(ARRAY[6371.0088 * cos(radians(last_lat)) * cos(radians(last_lng)), 6371.0088 * cos(radians(last_lat)) * sin(radians(last_lng)), 6371.0088 * sin(radians(last_lat))]) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("active_order_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "online OR last_lat IS NULL", name=op.f("ck_couriers_no_position_offline")
        ),
        sa.ForeignKeyConstraint(
            ["active_order_id"], ["orders.id"], name=op.f("fk_couriers_active_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_couriers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_couriers")),
        sa.UniqueConstraint("active_order_id", name=op.f("uq_couriers_active_order_id")),
    )
    op.create_index(
        op.f("ix_couriers_last_fix_at"),
        "couriers",
        ["last_fix_at"],
        unique=False,
        postgresql_where="online",
    )
    op.create_index(
        "ix_couriers_pending",
        "couriers",
        ["applied_at", "user_id"],
        unique=False,
        postgresql_where="verification = 'pending'",
    )
    op.create_index(
        op.f("ix_couriers_position"),
        "couriers",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_where="online",
    )
    op.create_table(
        "location_pings",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["courier_id"],
            ["users.id"],
            name=op.f("fk_location_pings_courier_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_location_pings_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "at", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_courier_id"), "location_pings", ["courier_id"], unique=False
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_mad", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.CheckConstraint("price_mad >= 0", name=op.f("ck_menu_items_price_range")),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["menu_categories.id"],
            name=op.f("fk_menu_items_category_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_menu_items_photo_id")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_items_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(op.f("ix_menu_items_category_id"), "menu_items", ["category_id"], unique=False)
    op.create_index(op.f("ix_menu_items_photo_id"), "menu_items", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_menu_items_restaurant_id"), "menu_items", ["restaurant_id"], unique=False
    )
    op.create_table(
        "job_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=False),
        sa.Column("dispatch_round", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("offered", "accepted", "declined", "expired", name="offerstate"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["courier_id"],
            ["couriers.user_id"],
            name=op.f("fk_job_offers_courier_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_job_offers_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_offers")),
    )
    op.create_index(op.f("ix_job_offers_courier_id"), "job_offers", ["courier_id"], unique=False)
    op.create_index(
        op.f("ix_job_offers_expires_at"),
        "job_offers",
        ["expires_at"],
        unique=False,
        postgresql_where="state = 'offered'",
    )
    op.create_index(op.f("ix_job_offers_order_id"), "job_offers", ["order_id"], unique=False)
    op.create_index(
        "uq_job_offers_open_courier",
        "job_offers",
        ["courier_id"],
        unique=True,
        postgresql_where="state = 'offered'",
    )
    op.create_index(
        "uq_job_offers_open_order",
        "job_offers",
        ["order_id"],
        unique=True,
        postgresql_where="state = 'offered'",
    )
