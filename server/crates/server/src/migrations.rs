use anyhow::Context;
use base::Database;

refinery::embed_migrations!("../../migrations");

/// Brings the database up to date. Instances that start together take turns.
pub async fn run(database: &Database) -> anyhow::Result<()> {
    let connecting = database.dedicated_client().await;
    let mut client = connecting.context("the database at DATABASE_URL cannot be reached")?;
    // The lock ends with the connection.
    client.batch_execute("SELECT pg_advisory_lock(hashtext('seohak migrations'))").await?;
    // During a rolling upgrade, an older instance may restart on a newer schema.
    let runner = migrations::runner().set_abort_missing(false).set_grouped(true);
    runner.run_async(&mut client).await.context("the database cannot be migrated")?;
    Ok(())
}
