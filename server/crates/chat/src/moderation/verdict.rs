//! The states of a message, and the moves between them.

use base::{ApiResult, CommonErrorCode, Connection};
use diesel::{ExpressionMethods, OptionalExtension, QueryDsl};
use diesel_async::RunQueryDsl;
use strum::{EnumString, IntoStaticStr};
use uuid::Uuid;

use super::audit::{ModerationAction, NewAuditEntry};
use crate::{events::ChatEvent, member::Member, message::ChatMessage, schema::chat_messages};

#[derive(Clone, Copy, PartialEq, EnumString, IntoStaticStr)]
#[strum(serialize_all = "snake_case")]
pub enum State {
    Visible,
    /// Hidden by reports, until a moderator decides.
    Pending,
    Removed,
    /// Restored. Reports no longer hide it.
    Approved,
}

impl State {
    pub fn is_shown(self) -> bool {
        matches!(self, Self::Visible | Self::Approved)
    }
}

/// A message whose state nobody else can change until the transaction ends.
pub struct LockedMessage {
    pub id: Uuid,
    pub author_id: Option<Uuid>,
    pub state: State,
}

impl LockedMessage {
    pub async fn lock(connection: &mut Connection, id: Uuid) -> ApiResult<Self> {
        let row = chat_messages::table.find(id);
        let row = row.select((chat_messages::author_id, chat_messages::state)).for_no_key_update();
        let found = row.first::<(Option<Uuid>, String)>(connection).await.optional()?;
        let (author_id, state) = found.ok_or(CommonErrorCode::NotFound)?;
        Ok(Self { id, author_id, state: state.parse().map_err(base::ApiError::internal)? })
    }

    /// Stores the new state, logs the move and tells the room.
    pub async fn move_to(
        self,
        connection: &mut Connection,
        state: State,
        moderator: Option<&Member>,
    ) -> ApiResult<()> {
        let row = diesel::update(chat_messages::table.find(self.id));
        row.set(chat_messages::state.eq(<&str>::from(state))).execute(connection).await?;

        let action = match (self.state, state) {
            (_, State::Pending) => ModerationAction::AutoHide,
            (State::Pending, State::Removed) => ModerationAction::Confirm,
            (_, State::Removed) => ModerationAction::Hide,
            (_, State::Visible | State::Approved) => ModerationAction::Restore,
        };
        let entry = NewAuditEntry::new(action, moderator, self.author_id);
        entry.about_message(self.id).record(connection).await?;

        let event = match (self.state.is_shown(), state.is_shown()) {
            (true, false) => ChatEvent::HideMessage { id: self.id },
            (false, true) => {
                ChatEvent::RestoreMessage(ChatMessage::find(connection, self.id).await?)
            }
            _ => return Ok(()),
        };
        event.publish(connection).await
    }
}
