use accounts::schema::profiles;
use anyhow::Context;
use base::Services;
use diesel::{BoolExpressionMethods, ExpressionMethods, OptionalExtension, QueryDsl};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::audit::{ModerationAction, NewAuditEntry};
use crate::member::Member;

#[derive(clap::Subcommand)]
pub enum Command {
    /// Grants, revokes or lists the moderator flag.
    #[command(subcommand)]
    Moderator(ModeratorCommand),
}

#[derive(clap::Subcommand)]
pub enum ModeratorCommand {
    /// Makes a user a moderator.
    Grant {
        /// The user's id, or their exact nickname.
        user: String,
    },
    /// Takes the flag away.
    Revoke {
        /// The user's id, or their exact nickname.
        user: String,
    },
    /// Prints each moderator's id and nickname.
    List,
}

impl Command {
    pub async fn run(self, services: &Services) -> anyhow::Result<()> {
        let Self::Moderator(command) = self;
        match command {
            ModeratorCommand::Grant { user } => set_flag(services, &user, true).await,
            ModeratorCommand::Revoke { user } => set_flag(services, &user, false).await,
            ModeratorCommand::List => list(services).await,
        }
    }
}

async fn set_flag(services: &Services, user: &str, is_moderator: bool) -> anyhow::Result<()> {
    let set = services.database.transaction(async |connection| {
        let id = user.parse::<Uuid>().unwrap_or_default();
        let named = profiles::table.filter(profiles::id.eq(id).or(profiles::nickname.eq(user)));
        let updated = diesel::update(named)
            .set(profiles::is_moderator.eq(is_moderator))
            .returning((profiles::id, profiles::nickname))
            .get_result::<(Uuid, String)>(connection)
            .await
            .optional()?;
        if let Some((user_id, _)) = updated {
            let member = Member::of_user(connection, user_id).await?;
            let action =
                if is_moderator { ModerationAction::Grant } else { ModerationAction::Revoke };
            NewAuditEntry::new(action, None, Some(member.id)).record(connection).await?;
        }
        Ok(updated)
    });
    let (id, nickname) =
        set.await?.with_context(|| format!("No user has the id or nickname {user}"))?;
    println!(
        "{nickname} ({id}) is {} a moderator.",
        if is_moderator { "now" } else { "no longer" }
    );
    Ok(())
}

async fn list(services: &Services) -> anyhow::Result<()> {
    let load = services.database.run(async |connection| {
        let moderators = profiles::table.filter(profiles::is_moderator).order(profiles::nickname);
        let columns = moderators.select((profiles::id, profiles::nickname));
        Ok(columns.load::<(Uuid, String)>(connection).await?)
    });
    for (id, nickname) in load.await? {
        println!("{id} {nickname}");
    }
    Ok(())
}
