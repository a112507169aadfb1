use base::{ApiResult, Connection};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::message::ChatMessage;

pub const TOPIC: &str = "chat";

/// A text frame of `/chat/ws`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "event", content = "payload", rename_all = "snake_case")]
pub enum ChatEvent {
    NewMessage(ChatMessage),
    HideMessage {
        id: Uuid,
    },
    RestoreMessage(ChatMessage),
    /// The author's account is deleted.
    #[expect(dead_code, reason = "a trigger sends it")]
    ForgetAuthor {
        author_id: Uuid,
    },
    Heartbeat {},
}

impl ChatEvent {
    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("an event has only string keys")
    }

    /// Reaches every instance's sockets when the transaction commits, in commit order. The
    /// longest event is under 2 KB, so it travels whole and no instance has to look it up.
    pub async fn publish(&self, connection: &mut Connection) -> ApiResult<()> {
        Ok(base::notify(connection, TOPIC, &self.to_json()).await?)
    }
}
