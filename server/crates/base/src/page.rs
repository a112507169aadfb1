/// Takes rows loaded with a limit of one more than `size`, and says whether more follow.
pub fn cut_to_page<T>(mut rows: Vec<T>, size: usize) -> (Vec<T>, bool) {
    let has_more = rows.len() > size;
    rows.truncate(size);
    (rows, has_more)
}
